import SquareDashed from 'lucide-react-native/icons/square-dashed';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Image, Path, Rect, Text } from 'react-native-svg';
import { colors, fonts } from '../../config/theme';
import { drawThumbnail, THUMBNAIL } from '../../scene/thumbnail/drawThumbnail';
import type { SceneNode } from '../../scene/types';

interface StageDrawingProps {
  nodes: readonly SceneNode[];
}

const MILLIMETRES = 1000;
const VIEW_BOX = `0 0 ${THUMBNAIL.width} ${THUMBNAIL.height}`;

// A flat picture that fills its parent. Drawn from data, it is never stale and never shows a room.
export const StageDrawing = memo(function ({ nodes }: StageDrawingProps) {
  if (nodes.length === 0) {
    return (
      <View aria-hidden style={[styles.drawing, styles.emptyState]}>
        <SquareDashed color={colors.borderStrong} />
      </View>
    );
  }
  return (
    <View aria-hidden style={styles.drawing}>
      <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
        {drawThumbnail(nodes).map((mark, index) =>
          mark.type === 'region' ? (
            <Path
              key={index}
              d={mark.path}
              fill={mark.fill}
              stroke={mark.fill}
              strokeWidth={THUMBNAIL.rowHeight + 1}
              strokeLinejoin="round"
            />
          ) : (
            <G key={index} transform={`matrix(${mark.matrix.join(' ')})`}>
              <Card node={mark.node} />
            </G>
          ),
        )}
      </Svg>
    </View>
  );
});

function Card({ node: { body, size } }: { node: SceneNode }) {
  const width = size[0] * MILLIMETRES;
  const height = size[1] * MILLIMETRES;
  const frame = { x: -width / 2, y: -height / 2, width, height };
  if (body.type === 'picture' || body.type === 'video') {
    return (
      <Image
        {...frame}
        href={body.type === 'video' ? body.posterUri : body.uri}
      />
    );
  }
  if (body.type !== 'label') {
    return null;
  }
  const { lines, fontSize, lineHeight, cornerRadius } = body.layout;
  return (
    <>
      <Rect {...frame} rx={cornerRadius * MILLIMETRES} fill={body.color} />
      {lines.map((line, index) => (
        <Text
          key={index}
          y={
            ((index - (lines.length - 1) / 2) * lineHeight + fontSize / 3) *
            MILLIMETRES
          }
          fill={body.ink}
          fontFamily={fonts.medium}
          fontSize={fontSize * MILLIMETRES}
          textAnchor="middle"
        >
          {line}
        </Text>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  emptyState: { alignItems: 'center', justifyContent: 'center' },
  drawing: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
