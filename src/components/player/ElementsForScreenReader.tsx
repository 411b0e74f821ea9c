import { Pressable, StyleSheet, View } from 'react-native';
import type { StageElement } from '../../course/types';

interface ElementsForScreenReaderProps {
  elements: StageElement[];
  onActivate(element: StageElement): void;
}

// A renderer's picture says nothing to a screen reader, so each element also gets an unseen
// button, in a sliver along the edge where no finger aims.
export function ElementsForScreenReader({
  elements,
  onActivate,
}: ElementsForScreenReaderProps) {
  return (
    <View style={styles.sliver}>
      {elements.map(element => (
        <Pressable
          key={element.id}
          role="button"
          aria-label={element.name || (element.text ?? '')}
          accessibilityHint={element.text ?? undefined}
          onPress={() => onActivate(element)}
          onAccessibilityTap={() => onActivate(element)}
          style={styles.element}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sliver: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 2 },
  element: { flex: 1 },
});
