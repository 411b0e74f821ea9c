import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space, type Tone } from '../../config/theme';
import { Typography } from './Typography';
import { Touchable } from './Touchable';

interface CardProps {
  picture: ReactNode;
  title: string;
  titleLines?: number;
  caption: string;
  captionTone?: Tone;
  borderColor?: string;
  onPress(): void;
  /** A button over the picture's corner. */
  corner?: ReactNode;
  children?: ReactNode;
}

// A picture over a title and a caption: the tile of the course and stage grids.
export function Card({
  picture,
  title,
  titleLines = 2,
  caption,
  captionTone = 'secondary',
  borderColor = colors.border,
  onPress,
  corner,
  children,
}: CardProps) {
  return (
    <View style={styles.cell}>
      <Touchable
        testID="card"
        onPress={onPress}
        style={[styles.card, { borderColor }]}
      >
        {picture}
        <View style={styles.words}>
          <Typography weight="bold" numberOfLines={titleLines}>
            {title}
          </Typography>
          <Typography size="caption" tone={captionTone}>
            {caption}
          </Typography>
          {children}
        </View>
      </Touchable>
      {corner ? <View style={styles.corner}>{corner}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1 },
  card: {
    flexGrow: 1,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  words: { gap: 2, paddingHorizontal: space.gap, paddingVertical: 10 },
  corner: { position: 'absolute', top: space.hair, right: space.hair },
});
