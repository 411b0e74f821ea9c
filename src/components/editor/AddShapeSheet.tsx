import { StyleSheet, View } from 'react-native';
import { ELEMENT_COLORS } from '../../config/elementColors';
import { colors, radii, space } from '../../config/theme';
import { createElement } from '../../course/create';
import { KIT_ITEMS, kitElements } from '../../course/kit';
import { SHAPE_KINDS, type Stage, type StageElement } from '../../course/types';
import { useTranslate } from '../../hooks/common/useErrors';
import { elementNode } from '../../scene/elementNodes';
import { Typography } from '../common/Typography';
import { Heading } from '../common/Heading';
import { Sheet } from '../common/Sheet';
import { Touchable } from '../common/Touchable';
import { StageDrawing } from '../stage/StageDrawing';

interface AddShapeSheetProps {
  stage: Stage;
  onPick(elements: StageElement[]): void;
  onClose(): void;
}

// The plain shapes and the kit's ready groups, each pictured as it will appear.
export function AddShapeSheet({ stage, onPick, onClose }: AddShapeSheetProps) {
  const translate = useTranslate();
  const shapes = SHAPE_KINDS.map(shape => [
    createElement({
      kind: 'shape',
      shape,
      name: translate(`editor.shape.${shape}`),
      color: ELEMENT_COLORS[shape === 'arrow' ? 'amber' : 'blue'],
    }),
  ]);
  const kit = KIT_ITEMS.map(item =>
    kitElements(item, translate, stage.elements),
  );
  const tiles = (groups: StageElement[][], width: `${number}%`) => (
    <View style={styles.grid}>
      {groups.map((elements, index) => (
        <Touchable
          key={index}
          onPress={() => onPick(elements)}
          style={[styles.tile, { width }]}
        >
          <View style={styles.picture}>
            <StageDrawing
              nodes={elements.map(element => elementNode(element))}
            />
          </View>
          <Typography size="caption" weight="medium" centered>
            {elements[0]?.name}
          </Typography>
        </Touchable>
      ))}
    </View>
  );
  return (
    <Sheet title={translate('editor.addShape')} onClose={onClose}>
      {tiles(shapes, '25%')}
      <Heading size="large">{translate('editor.kit.title')}</Heading>
      {tiles(kit, '33.3%')}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.hair },
  tile: { gap: space.hair, padding: space.hair },
  picture: {
    aspectRatio: 4 / 3,
    borderRadius: radii.button,
    backgroundColor: colors.thumbnail,
  },
});
