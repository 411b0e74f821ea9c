import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import {
  colors,
  fonts,
  fontSizes,
  radii,
  sizes,
  space,
  textColors,
} from '../../config/theme';
import { Field } from './Field';

export interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
  hint?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const [isFocused, setFocused] = useState(false);
  return (
    <Field label={label} error={error} hint={hint}>
      <TextInput
        aria-label={label}
        placeholderTextColor={textColors.faint}
        selectionColor={colors.accent}
        keyboardAppearance="dark"
        {...props}
        onFocus={event => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          isFocused && styles.focused,
          !!error && styles.invalid,
          style,
        ]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 48,
    paddingHorizontal: space.gap,
    paddingVertical: 10,
    borderRadius: radii.field,
    borderWidth: sizes.border,
    borderColor: colors.clear,
    outlineWidth: 0,
    outlineStyle: 'solid',
    backgroundColor: colors.surface,
    color: textColors.primary,
    fontFamily: fonts.regular,
    fontSize: fontSizes.body,
  },
  multiline: { minHeight: 92, textAlignVertical: 'top' },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.wrong },
});
