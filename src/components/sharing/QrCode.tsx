import { create } from 'qrcode';
import { memo } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { colors } from '../../config/theme';

interface QrCodeProps {
  text: string;
  side: number;
}

/** The blank border that scanners need, in modules. */
const MARGIN = 4;

export const QrCode = memo(function QrCodeDrawing({ text, side }: QrCodeProps) {
  const { size, data } = create(text).modules;
  const squares = Array.from(data, (isDark, at) =>
    isDark
      ? `M${MARGIN + (at % size)} ${MARGIN + Math.floor(at / size)}h1v1h-1z`
      : '',
  );
  const span = size + 2 * MARGIN;
  return (
    <Svg width={side} height={side} viewBox={`0 0 ${span} ${span}`}>
      <Rect width={span} height={span} rx={MARGIN - 1} fill={colors.white} />
      <Path d={squares.join('')} fill={colors.sheet} />
    </Svg>
  );
});
