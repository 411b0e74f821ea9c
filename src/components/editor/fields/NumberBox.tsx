import {
  Platform,
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  colors,
  fonts,
  fontSizes,
  radii,
  sizes,
  textColors,
} from '../../../config/theme';
import { readNumber } from '../../../course/edits/typedValues';
import {
  useLiveField,
  type LiveField,
} from '../../../hooks/editor/useLiveField';
import { Typography } from '../../common/Typography';

export interface NumberBoxProps extends LiveField<number> {
  /** What a screen reader says. */
  label: string;
  /** A letter or sign at the box's start. */
  mark?: string;
  markColor?: string;
  /** Shown at least. More are shown where the value has them. */
  decimals?: number;
  style?: StyleProp<ViewStyle>;
}

// The number pads of iOS have no minus sign.
const KEYBOARD = Platform.select({
  ios: 'numbers-and-punctuation',
  default: 'numeric',
} as const);

export function NumberBox({
  label,
  mark,
  markColor = textColors.secondary,
  decimals = 0,
  style,
  ...field
}: NumberBoxProps) {
  const show = (value: number) =>
    Number(value.toFixed(decimals)) === value
      ? value.toFixed(decimals)
      : String(value);
  const { error, ...input } = useLiveField(field, { show, read: readNumber });
  return (
    <View style={[styles.box, style]}>
      <TextInput
        {...input}
        aria-label={label}
        accessibilityHint={error}
        keyboardType={KEYBOARD}
        keyboardAppearance="dark"
        returnKeyType="done"
        autoCorrect={false}
        selectTextOnFocus
        selectionColor={colors.accent}
        style={[styles.input, error !== undefined && styles.refused]}
      />
      <Typography
        aria-hidden
        size="small"
        weight="bold"
        maxFontSizeMultiplier={1.3}
        style={[styles.mark, { color: markColor }]}
      >
        {mark}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, justifyContent: 'center' },
  input: {
    width: '100%',
    minHeight: sizes.touch,
    paddingLeft: 18,
    paddingRight: 8,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.clear,
    outlineColor: colors.accent,
    backgroundColor: colors.surface,
    color: textColors.primary,
    fontFamily: fonts.medium,
    fontSize: fontSizes.body,
    textAlign: 'right',
  },
  refused: {
    borderColor: colors.wrong,
    outlineColor: colors.wrong,
    color: textColors.wrong,
  },
  mark: { position: 'absolute', left: 8, pointerEvents: 'none' },
});
