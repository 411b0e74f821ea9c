import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { space, type Tone } from '../../config/theme';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuItem {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  tone?: Tone;
  disabled?: boolean;
  onPress(): void;
}

interface MenuSheetProps {
  title: string;
  /** `false` stands for an item that does not apply. */
  items: readonly (MenuItem | false)[];
  onClose(): void;
}

// A list of actions, which closes when one is chosen.
export function MenuSheet({ title, items, onClose }: MenuSheetProps) {
  return (
    <Sheet title={title} onClose={onClose}>
      <View style={styles.items}>
        {items.map(
          (item, index) =>
            item && (
              <ListRow
                key={index}
                {...item}
                trailing={null}
                onPress={() => {
                  onClose();
                  item.onPress();
                }}
              />
            ),
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  items: { gap: space.tight },
});
