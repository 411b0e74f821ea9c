import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radii, sizes, space } from '../../config/theme';
import { requireWithinLimit } from '../../course/limits';
import type { Stage } from '../../course/types';
import { useAttempt } from '../../hooks/common/useErrors';
import { useStageListEdits } from '../../hooks/course/useStages';
import type { LessonRef } from '../../storage/courses/lessons';
import { Typography } from '../common/Typography';
import { Touchable } from '../common/Touchable';
import { AddStageSheet } from '../templates/AddStageSheet';

interface AddStageTileProps {
  lesson: LessonRef;
  stageCount: number;
}

// Adds a stage at the lesson's end, and opens it in the editor.
export function AddStageTile({ lesson, stageCount }: AddStageTileProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const edits = useStageListEdits(lesson);
  const attempt = useAttempt();
  const [step, setStep] = useState<'closed' | 'open' | 'saving'>('closed');
  const open = () => {
    requireWithinLimit('stages', stageCount + 1);
    setStep('open');
  };
  const add = (stage: Stage) => {
    setStep('saving');
    edits.add(
      { stage },
      {
        onError: () => setStep('open'),
        onSuccess() {
          setStep('closed');
          navigation.navigate('StageEditor', { ...lesson, stageId: stage.id });
        },
      },
    );
  };
  return (
    <>
      <Touchable onPress={() => attempt(open)} style={styles.tile}>
        <Plus size={24} color={colors.white} />
        <Typography weight="bold">{t('course.stage.add')}</Typography>
      </Touchable>
      {step !== 'closed' && (
        <AddStageSheet
          defaultTitle={t('course.stage.numbered', { number: stageCount + 1 })}
          isSaving={step === 'saving'}
          onCreate={add}
          onClose={() => setStep('closed')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    gap: space.hair,
    padding: space.section,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
});
