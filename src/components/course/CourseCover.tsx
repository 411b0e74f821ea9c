import Box from 'lucide-react-native/icons/box';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors } from '../../config/theme';
import { useCourseQuery } from '../../hooks/course/useCourseData';
import type { CourseSummary } from '../../storage/courses/courses';
import { findCoverStageId } from '../../storage/courses/readStages';
import { AssetPicture } from '../media/AssetPicture';
import { StoredStageThumbnail } from '../stage/StageThumbnail';

interface CourseCoverProps {
  course: Pick<CourseSummary, 'id' | 'coverAssetId'>;
  style?: StyleProp<ViewStyle>;
}

export const COVER_ASPECT = 16 / 9;

// A course's picture in 16:9: its cover, or else its first stage.
export function CourseCover({
  course: { id, coverAssetId },
  style,
}: CourseCoverProps) {
  const firstStage = <FirstStage courseId={id} />;
  return (
    <View style={[styles.cover, style]}>
      {coverAssetId ? (
        <AssetPicture
          courseId={id}
          assetId={coverAssetId}
          fallback={firstStage}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        firstStage
      )}
    </View>
  );
}

function FirstStage({ courseId }: { courseId: string }) {
  const { data: stageId } = useCourseQuery(courseId, ['coverStage'], database =>
    findCoverStageId(database, courseId),
  );
  return stageId ? (
    <StoredStageThumbnail courseId={courseId} stageId={stageId} />
  ) : (
    stageId === null && (
      <Box size={40} strokeWidth={1.5} color={colors.borderStrong} />
    )
  );
}

const styles = StyleSheet.create({
  cover: {
    aspectRatio: COVER_ASPECT,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.thumbnail,
  },
});
