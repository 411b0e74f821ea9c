import { Controller, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  GENERATION_RANGES,
  generationRequestSchema,
  LEVELS,
  MAX_TOPIC_LENGTH,
  type GenerationRequest,
} from '../../course/api/generation';
import type { Range } from '../../course/limits';
import { UserError } from '../../course/UserError';
import { ChoiceChips, type Choice } from '../common/ChoiceChips';
import { FormTextField } from '../common/FormTextField';

interface RequestFieldsProps {
  control: Control<GenerationRequest>;
}

function checkTopic(typed: string): void {
  const { error } = generationRequestSchema.extract('topic').validate(typed);
  if (error) {
    throw new UserError(
      error.details[0]?.type === 'string.max'
        ? 'rules.tooLong'
        : 'generate.topicRequired',
      {
        limit: MAX_TOPIC_LENGTH,
      },
    );
  }
}

const counts = ({ min, max }: Range) =>
  Array.from({ length: max - min + 1 }, (_, step) => ({
    value: min + step,
    label: String(min + step),
  }));

// What the course is about, who it is for, and how large it is.
export function RequestFields({ control }: RequestFieldsProps) {
  const { t } = useTranslation();
  const chips = (
    name: Exclude<keyof GenerationRequest, 'topic'>,
    choices: Choice<string | number>[],
  ) => (
    <Controller
      control={control}
      name={name}
      render={({ field: { value, onChange } }) => (
        <ChoiceChips
          label={t(`generate.${name}`)}
          choices={choices}
          value={value}
          onChange={onChange}
        />
      )}
    />
  );
  return (
    <>
      <FormTextField
        control={control}
        name="topic"
        rule={checkTopic}
        label={t('generate.topic')}
        placeholder={t('generate.topicExample')}
        hint={t('generate.topicHint')}
        multiline
      />
      {chips(
        'level',
        LEVELS.map(value => ({ value, label: t(`generate.levels.${value}`) })),
      )}
      {chips('lessons', counts(GENERATION_RANGES.lessons))}
      {chips('stagesPerLesson', counts(GENERATION_RANGES.stagesPerLesson))}
    </>
  );
}
