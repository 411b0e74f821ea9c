import { useTranslation } from 'react-i18next';
import { MAX_LENGTH } from '../../../course/limits';
import {
  fitsLength,
  shorten,
  type TextField as LimitedField,
} from '../../../course/text';
import {
  useLiveField,
  type LiveField,
} from '../../../hooks/editor/useLiveField';
import { TextField, type TextFieldProps } from '../../common/TextField';

interface LiveTextFieldProps
  extends LiveField<string>, Omit<TextFieldProps, 'value' | 'onChange'> {
  limitedAs: LimitedField;
  /** Throws a UserError for text that it refuses. */
  read?(typed: string): string;
}

const trim = (typed: string) => typed.trim();

// Text that is saved as it is typed. Past its limit it says so, and keeps what fits.
export function LiveTextField({
  value,
  onChange,
  limitedAs,
  read = trim,
  ...props
}: LiveTextFieldProps) {
  const { t } = useTranslation();
  const limit = MAX_LENGTH[limitedAs];
  const input = useLiveField(
    { value, onChange },
    { show: String, read: typed => read(shorten(trim(typed), limit)) },
  );
  return (
    <TextField
      {...props}
      {...input}
      error={
        fitsLength(trim(input.value), limit)
          ? input.error
          : t('rules.tooLong', { limit })
      }
    />
  );
}
