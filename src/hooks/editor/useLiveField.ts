import { useState } from 'react';
import { useErrorText } from '../common/useErrors';

export interface LiveField<Value> {
  value: Value;
  /** Calls with the same `mergeKey` come from one stay in the field, and are one edit. */
  onChange(value: Value, mergeKey: unknown): void;
}

interface Spelling<Value> {
  show(value: Value): string;
  /** Throws a UserError for text that it refuses. */
  read(typed: string): Value;
}

/**
 * Props for an input whose every keystroke takes effect, so that nothing typed is lost on leaving.
 * While the text is refused, the value stays as it was before the typing began.
 */
export function useLiveField<Value>(
  { value, onChange }: LiveField<Value>,
  { show, read }: Spelling<Value>,
) {
  const errorText = useErrorText();
  const [typing, setTyping] = useState<{
    text: string;
    sent: Value;
    error?: string;
    stay: { before: Value };
  } | null>(null);

  // A change that typing did not cause, such as Undo or a gesture, takes the field back.
  const [seen, setSeen] = useState({ value, typing });
  if (seen.value !== value || seen.typing !== typing) {
    setSeen({ value, typing });
    if (seen.typing === typing && value !== typing?.sent) {
      setTyping(null);
    }
  }

  function onChangeText(text: string) {
    const stay = typing?.stay ?? { before: value };
    try {
      const sent = read(text);
      onChange(sent, stay);
      setTyping({ text, sent, stay });
    } catch (error) {
      onChange(stay.before, stay);
      setTyping({ text, sent: stay.before, stay, error: errorText(error) });
    }
  }

  return {
    value: typing?.text ?? show(value),
    error: typing?.error,
    onChangeText,
    onBlur: () => setTyping(null),
  };
}
