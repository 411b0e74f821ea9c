import { useTranslation } from 'react-i18next';
import { axisColors } from '../../../config/theme';
import type { EditorSession } from '../../../hooks/editor/EditorSession';
import { useSelectedNumber } from '../../../hooks/editor/useSelectedNumber';
import { SwitchRow } from '../../common/SwitchRow';
import { FieldRow } from '../fields/FieldRow';
import { NumberBox } from '../fields/NumberBox';
import { SizeRow } from './SizeRow';
import type { TabProps } from './TabProps';

interface AxesProps {
  editor: EditorSession;
  group: keyof typeof DECIMALS;
}

const DECIMALS = { pos: 2, rot: 0, stretch: 2 };
const AXES = ['X', 'Y', 'Z'] as const;

export function PlaceTab({ editor, element }: TabProps) {
  const { t } = useTranslation();
  return (
    <>
      <AxesRow editor={editor} group="pos" />
      <AxesRow editor={editor} group="rot" />
      <SizeRow
        editor={editor}
        element={element}
        field="scale"
        label={t('editor.place.scale')}
        mark="×"
        decimals={2}
      />
      {element.kind === 'shape' && <AxesRow editor={editor} group="stretch" />}
      <SwitchRow
        label={t('editor.place.lock')}
        hint={t('editor.place.lockHint')}
        value={element.locked}
        onChange={locked => editor.changeSelection({ locked })}
      />
    </>
  );
}

function AxesRow(props: AxesProps) {
  const { t } = useTranslation();
  return (
    <FieldRow label={t(`editor.place.${props.group}.row`)}>
      {AXES.map(axis => (
        <AxisBox key={axis} {...props} axis={axis} />
      ))}
    </FieldRow>
  );
}

function AxisBox({
  editor,
  group,
  axis,
}: AxesProps & { axis: (typeof AXES)[number] }) {
  const { t } = useTranslation();
  const number = useSelectedNumber(editor, `${group}${axis}`);
  return (
    <NumberBox
      {...number}
      label={t(`editor.place.${group}.box`, { axis })}
      mark={axis}
      markColor={axisColors[axis]}
      decimals={DECIMALS[group]}
    />
  );
}
