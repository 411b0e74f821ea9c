import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../config/theme';
import type { LessonOutline } from '../../storage/courses/readStages';
import { ListRow } from '../common/ListRow';
import { NumberBadge } from '../common/NumberBadge';

interface LessonChoicesProps {
  outline: LessonOutline[];
  currentStageId: string;
  onChoose(firstStageId: string): void;
}

// The lessons that can be played, with the learner's own marked.
export function LessonChoices({
  outline,
  currentStageId,
  onChoose,
}: LessonChoicesProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.list}>
      {outline.map(({ id, title, stages, stages: [first] }, index) => {
        const isCurrent = stages.some(stage => stage.id === currentStageId);
        const size = t('common.stages', { count: stages.length });
        return (
          first && (
            <ListRow
              key={id}
              leading={<NumberBadge number={index + 1} />}
              title={title}
              subtitle={
                isCurrent ? `${size} · ${t('player.youAreHere')}` : size
              }
              tone={isCurrent ? 'accent' : undefined}
              onPress={() => onChoose(first.id)}
            />
          )
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.tight },
});
