import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { useErrorText } from '../../hooks/common/useErrors';
import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<
  Values extends FieldValues,
> extends TextFieldProps {
  control: Control<Values>;
  name: FieldPath<Values>;
  /** Throws a UserError for text that it refuses, as the course's own rules do. */
  rule(typed: string): unknown;
}

// A field of a react-hook-form form, checked by the same rule that guards storage.
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  rule,
  ...props
}: FormTextFieldProps<Values>) {
  const errorText = useErrorText();
  const validate = (typed: string) => {
    try {
      rule(typed);
      return true;
    } catch (error) {
      return errorText(error);
    }
  };
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate },
  });
  return (
    <TextField
      {...props}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
    />
  );
}
