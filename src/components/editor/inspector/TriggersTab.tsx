import { useTranslation } from 'react-i18next';
import { TAP_ROLES } from '../../../course/types';
import { useSelectedNumber } from '../../../hooks/editor/useSelectedNumber';
import { ChoiceChips } from '../../common/ChoiceChips';
import { SwitchRow } from '../../common/SwitchRow';
import { FieldRow } from '../fields/FieldRow';
import { LiveTextField } from '../fields/LiveTextField';
import { NumberBox } from '../fields/NumberBox';
import { TriggerList } from '../triggers/TriggerList';
import type { TabProps } from './TabProps';

// What the element sets off, and how a tap on it is judged.
export function TriggersTab({ editor, element }: TabProps) {
  const { t } = useTranslation();
  const order = useSelectedNumber(editor, 'tapOrder');
  const nextInOrder = () =>
    1 +
    Math.max(0, ...editor.stage.elements.map(({ tapOrder }) => tapOrder ?? 0));
  return (
    <>
      <TriggerList editor={editor} ownerType="element" ownerId={element.id} />
      <ChoiceChips
        label={t('editor.tap.role')}
        choices={TAP_ROLES.map(value => ({
          value,
          label: t(`editor.tap.${value}`),
        }))}
        value={element.tapRole}
        onChange={tapRole =>
          editor.changeSelection({
            tapRole,
            tapOrder: tapRole === 'required' ? element.tapOrder : null,
          })
        }
      />
      {element.tapRole === 'required' && (
        <SwitchRow
          label={t('editor.tap.ordered')}
          value={element.tapOrder !== null}
          onChange={isOrdered =>
            editor.changeSelection({
              tapOrder: isOrdered ? nextInOrder() : null,
            })
          }
        />
      )}
      {element.tapOrder !== null && (
        <FieldRow label={t('editor.tap.order')}>
          <NumberBox label={t('editor.tap.order')} {...order} />
        </FieldRow>
      )}
      <LiveTextField
        label={t('editor.tap.feedback')}
        placeholder={t('editor.tap.feedbackHint')}
        limitedAs="feedback"
        value={element.feedback}
        onChange={(feedback, mergeKey) =>
          editor.changeSelection({ feedback }, mergeKey)
        }
        returnKeyType="done"
      />
    </>
  );
}
