import { fonts } from '../../../src/config/theme';
import type { NodeBody } from '../../../src/scene/types';

const PIXELS_PER_EM = 56;
const LONGEST_SIDE = 2048;

export function labelCanvas({
  layout,
  color,
  ink,
}: Extract<NodeBody, { type: 'label' }>): HTMLCanvasElement {
  const zoom = Math.min(
    PIXELS_PER_EM / layout.fontSize,
    LONGEST_SIDE / Math.max(layout.width, layout.height),
  );
  const canvas = document.createElement('canvas');
  const width = (canvas.width = Math.ceil(layout.width * zoom));
  const height = (canvas.height = Math.ceil(layout.height * zoom));
  const pen = canvas.getContext('2d')!;

  pen.fillStyle = color;
  pen.roundRect(0, 0, width, height, layout.cornerRadius * zoom);
  pen.fill();

  const fontSize = layout.fontSize * zoom;
  Object.assign(pen, {
    fillStyle: ink,
    font: `${fontSize}px ${fonts.medium}, sans-serif`,
    textAlign: 'center',
  });
  layout.lines.forEach((line, index) => {
    const fromMiddle =
      (index - (layout.lines.length - 1) / 2) * layout.lineHeight * zoom;
    pen.fillText(
      line,
      width / 2,
      height / 2 + fromMiddle + fontSize / 3,
      width - fontSize / 2,
    );
  });
  return canvas;
}
