import { Text, type TextProps } from 'react-native';
import { fonts, fontSizes, textColors, type Tone } from '../../config/theme';

interface TypographyProps extends TextProps {
  size?: keyof typeof fontSizes;
  weight?: keyof typeof fonts;
  tone?: Tone;
  centered?: boolean;
}

// All text goes through here, so the typeface and the scale are set in one place.
export function Typography({
  size = 'body',
  weight = 'regular',
  tone = 'primary',
  centered,
  style,
  ...props
}: TypographyProps) {
  const look = {
    color: textColors[tone],
    fontFamily: fonts[weight],
    fontSize: fontSizes[size],
    lineHeight: Math.round(fontSizes[size] * 1.28),
    textAlign: centered ? 'center' : undefined,
  } as const;
  return <Text {...props} style={[look, style]} />;
}
