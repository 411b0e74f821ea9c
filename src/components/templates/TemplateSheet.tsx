import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { cleanHeading } from '../../course/templates/form';
import type { TemplateKind } from '../../course/templates/plan';
import { TEMPLATES } from '../../course/templates/templates';
import { cleanText } from '../../course/text';
import type { Stage } from '../../course/types';
import { useTemplateForm } from '../../hooks/templates/useTemplateForm';
import { Typography } from '../common/Typography';
import { Button } from '../common/Button';
import { FormTextField } from '../common/FormTextField';
import { Sheet } from '../common/Sheet';
import { ChosenRowChips } from './ChosenRowChips';
import { RowFields } from './RowFields';

interface TemplateSheetProps {
  kind: TemplateKind;
  isSaving?: boolean;
  onCreate(stage: Stage): void;
  onClose(): void;
}

// Every template has the same form: a heading, some rows and a caption. Its table says the rest.
export function TemplateSheet({
  kind,
  isSaving,
  onCreate,
  onClose,
}: TemplateSheetProps) {
  const { t } = useTranslation();
  const { asks, rows: limits } = TEMPLATES[kind];
  const {
    control,
    rows,
    addRow,
    checkRow,
    focusNext,
    submit,
    isDirty,
    lacksChoice,
  } = useTemplateForm(kind, onCreate);
  const choice = asks.includes('form') ? 'partToTap' : 'rightAnswer';
  return (
    <Sheet
      title={t(`templates.${kind}.name`)}
      hasUnsavedInput={isDirty}
      onClose={onClose}
      footer={
        <>
          {lacksChoice && (
            <Typography role="alert" size="small" tone="wrong" centered>
              {t(`templates.${choice}.missing`)}
            </Typography>
          )}
          <Button
            variant="primary"
            label={t('common.done')}
            busy={isSaving}
            onPress={submit}
          />
        </>
      }
    >
      <FormTextField
        control={control}
        name="heading"
        rule={cleanHeading}
        label={t(`templates.${kind}.heading`)}
        placeholder={t(`templates.${kind}.example`)}
        autoFocus
        {...focusNext('heading')}
      />
      <Typography size="caption" tone="faint">
        {t(`templates.${kind}.rowsHint`)}
      </Typography>
      {rows.map(({ id }, index) => (
        <RowFields
          key={id}
          kind={kind}
          control={control}
          index={index}
          rule={() => checkRow(index)}
          focusNext={focusNext}
        />
      ))}
      {rows.length < limits.max && (
        <Button
          compact
          icon={Plus}
          label={t(`templates.${kind}.addRow`)}
          onPress={addRow}
        />
      )}
      {asks.includes('isChosen') && rows.length > 1 && (
        <ChosenRowChips
          label={t(`templates.${choice}.label`)}
          control={control}
          count={rows.length}
        />
      )}
      <FormTextField
        control={control}
        name="instruction"
        rule={typed => cleanText(typed, 'instruction')}
        label={t('templates.instruction')}
        multiline
      />
    </Sheet>
  );
}
