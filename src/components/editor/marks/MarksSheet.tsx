import CameraOff from 'lucide-react-native/icons/camera-off';
import Crosshair from 'lucide-react-native/icons/crosshair';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Alignment } from '../../../course/types';
import { Typography } from '../../common/Typography';
import { Banner } from '../../common/Banner';
import { Button } from '../../common/Button';
import { ButtonRow } from '../../common/ButtonRow';
import { ConfirmDialog } from '../../common/ConfirmDialog';
import { Sheet } from '../../common/Sheet';
import { MarkFields } from './MarkFields';

interface MarksSheetProps {
  courseId: string;
  alignment: Alignment | null;
  onChange(alignment: Alignment | null): void;
  /** Null without AR, which measuring needs. */
  onMeasure: (() => void) | null;
  onClose(): void;
}

export function MarksSheet({
  courseId,
  alignment,
  onChange,
  onMeasure,
  onClose,
}: MarksSheetProps) {
  const { t } = useTranslation();
  const [isRemoving, setRemoving] = useState(false);
  const remove = () => {
    onChange(null);
    onClose();
  };
  return (
    <Sheet title={t('editor.marks.title')} onClose={onClose}>
      <Typography tone="secondary">
        {alignment
          ? t('editor.marks.measured', {
              centimetres: Math.round(alignment.distance * 100),
            })
          : t('editor.marks.why')}
      </Typography>
      {alignment && (
        <>
          <MarkFields
            courseId={courseId}
            number={1}
            mark={alignment.marks[0]}
            onChange={mark =>
              onChange({ ...alignment, marks: [mark, alignment.marks[1]] })
            }
          />
          <MarkFields
            courseId={courseId}
            number={2}
            mark={alignment.marks[1]}
            onChange={mark =>
              onChange({ ...alignment, marks: [alignment.marks[0], mark] })
            }
          />
        </>
      )}
      {!onMeasure && (
        <Banner icon={CameraOff} message={t('editor.marks.needsCamera')} />
      )}
      <ButtonRow>
        {alignment && (
          <Button
            label={t('editor.marks.remove')}
            onPress={() => setRemoving(true)}
          />
        )}
        {onMeasure && (
          <Button
            variant={alignment ? 'secondary' : 'primary'}
            icon={Crosshair}
            label={t(
              alignment ? 'editor.marks.measureAgain' : 'editor.marks.measure',
            )}
            onPress={onMeasure}
          />
        )}
      </ButtonRow>
      {alignment && (
        <Button variant="primary" label={t('common.done')} onPress={onClose} />
      )}
      {isRemoving && (
        <ConfirmDialog
          title={t('editor.marks.remove')}
          message={t('editor.marks.removeWarning')}
          confirmLabel={t('common.delete')}
          destructive
          onConfirm={remove}
          onClose={() => setRemoving(false)}
        />
      )}
    </Sheet>
  );
}
