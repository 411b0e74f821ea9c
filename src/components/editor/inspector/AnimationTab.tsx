import { useTranslation } from 'react-i18next';
import { ANIMATION_KINDS } from '../../../course/types';
import { ChoiceChips } from '../../common/ChoiceChips';
import { SwitchRow } from '../../common/SwitchRow';
import type { TabProps } from './TabProps';

// The element plays its animation while this tab is open.
export function AnimationTab({ editor, element }: TabProps) {
  const { t } = useTranslation();
  return (
    <>
      <ChoiceChips
        label={t('editor.animation.label')}
        choices={ANIMATION_KINDS.map(value => ({
          value,
          label: t(`editor.animation.${value}`),
        }))}
        value={element.animation}
        onChange={animation => editor.changeSelection({ animation })}
        hint={t('editor.animation.hint')}
      />
      {element.animation !== 'none' && (
        <SwitchRow
          label={t('editor.animation.loop')}
          value={element.animLoop}
          onChange={animLoop => editor.changeSelection({ animLoop })}
        />
      )}
    </>
  );
}
