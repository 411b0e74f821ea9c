import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../config/theme';
import type { StageSummary } from '../../storage/courses/readStages';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { NumberBadge } from '../common/NumberBadge';
import { StoredStageThumbnail } from '../stage/StageThumbnail';

interface StageCardProps {
  courseId: string;
  stage: StageSummary;
  number: number;
  /** False until the card has come near the screen. */
  showsPicture: boolean;
  onOpen(): void;
  onOptions(): void;
}

const NO_BREAK_SPACE = '\u00A0';

export function StageCard({
  courseId,
  stage,
  number,
  showsPicture,
  onOpen,
  onOptions,
}: StageCardProps) {
  const { t } = useTranslation();
  const contents = `${t('course.stage.elements', { count: stage.elementCount })} · ${t('course.stage.triggers', { count: stage.triggerCount }).replace(' ', NO_BREAK_SPACE)}`;
  return (
    <Card
      picture={
        <View style={styles.picture}>
          {showsPicture && (
            <StoredStageThumbnail courseId={courseId} stageId={stage.id} />
          )}
          <NumberBadge number={number} style={styles.number} />
        </View>
      }
      title={stage.title}
      titleLines={1}
      caption={contents}
      {...(stage.hasBrokenJump && {
        caption: t('course.stage.brokenJump'),
        captionTone: 'wrong',
        borderColor: colors.wrong,
      })}
      onPress={onOpen}
      corner={
        <IconButton
          icon={EllipsisVertical}
          label={t('common.optionsFor', { name: stage.title })}
          onPress={onOptions}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: 3 / 2, backgroundColor: colors.thumbnail },
  number: { position: 'absolute', top: space.tight, left: space.tight },
});
