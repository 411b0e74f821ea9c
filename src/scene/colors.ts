import { textColors } from '../config/theme';
import { clamp } from '../course/limits';

const GAMMA = 2.2;

/** Red, green and blue as amounts of light, from 0 to 1. */
function lightOf(color: string): number[] {
  return [1, 3, 5].map(
    at => (parseInt(color.slice(at, at + 2), 16) / 255) ** GAMMA,
  );
}

/** Dark or white, whichever reads better on the colour. */
export function inkOn(color: string): string {
  const [red = 0, green = 0, blue = 0] = lightOf(color);
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue > 0.21
    ? textColors.onLight
    : textColors.primary;
}

export function formatLinearRgb(linearRgb: readonly number[]): string {
  const channels = linearRgb.map(channel =>
    Math.round(clamp(channel, { min: 0, max: 1 }) ** (1 / GAMMA) * 255)
      .toString(16)
      .padStart(2, '0'),
  );
  return `#${channels.join('')}`;
}

export function shaded(color: string, brightness: number): string {
  return formatLinearRgb(lightOf(color).map(light => light * brightness));
}
