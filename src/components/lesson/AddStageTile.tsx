import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radii, sizes, space } from '../../config/theme';
import { createStage } from '../../course/create';
import type { Stage } from '../../course/types';
import { useStageListEdits } from '../../hooks/course/useStages';
import type { LessonRef } from '../../storage/courses/lessons';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

interface AddStageTileProps {
  lesson: LessonRef;
  stageCount: number;
}

// Adds a stage at the lesson's end, and opens it in the editor.
export function AddStageTile({ lesson, stageCount }: AddStageTileProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const edits = useStageListEdits(lesson);
  const defaultTitle = t('course.stage.numbered', { number: stageCount + 1 });
  const add = (stage: Stage) =>
    edits.add(
      { stage },
      {
        onSuccess: () =>
          navigation.navigate('StageEditor', { ...lesson, stageId: stage.id }),
      },
    );
  return (
    <Touchable
      onPress={() => add(createStage({ title: defaultTitle }))}
      style={styles.tile}
    >
      <Plus size={24} color={colors.white} />
      <AppText weight="bold">{t('course.stage.add')}</AppText>
    </Touchable>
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
