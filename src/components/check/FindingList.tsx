import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileX from 'lucide-react-native/icons/file-x';
import ImageOff from 'lucide-react-native/icons/image-off';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import PointerOff from 'lucide-react-native/icons/pointer-off';
import Repeat from 'lucide-react-native/icons/repeat';
import RouteOff from 'lucide-react-native/icons/route-off';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProblemKind } from '../../playback/check/findProblems';
import type { PlacedFinding } from '../../storage/courses/checkCourse';
import { Typography } from '../common/Typography';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { StateMessage } from '../common/StateMessage';

interface FindingListProps {
  courseId: string;
  findings: PlacedFinding[];
}

const PAGE_SIZE = 30;

const ICONS: Record<ProblemKind, LucideIcon> = {
  damaged: FileX,
  deadEnd: OctagonX,
  noWayToEnd: OctagonX,
  instantLoop: Repeat,
  unreachable: RouteOff,
  impossibleTaps: PointerOff,
  deletedTarget: Unlink,
  missingMedia: ImageOff,
};

// Each finding opens its stage or, if that cannot be opened, the lesson where it can be deleted.
export function FindingList({ courseId, findings }: FindingListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  if (findings.length === 0) {
    return (
      <StateMessage
        icon={CircleCheck}
        tone="right"
        title={t('check.sound')}
        message={t('check.soundDetail')}
      />
    );
  }
  const open = ({ problem, lessonId, stage }: PlacedFinding) =>
    problem === 'damaged'
      ? navigation.navigate('Lesson', { courseId, lessonId })
      : navigation.navigate('StageEditor', {
          courseId,
          lessonId,
          stageId: stage.id,
        });
  return (
    <>
      <Typography tone="secondary">
        {t('check.found', { count: findings.length })}
      </Typography>
      {findings.slice(0, shownCount).map(finding => {
        const { problem, names, place, stage } = finding;
        return (
          <ListRow
            key={`${stage.id} ${problem}`}
            icon={ICONS[problem]}
            tone="accent"
            title={t(`check.${problem}.name`)}
            subtitle={[
              t('check.place', { ...place, title: stage.title }),
              t(`check.${problem}.detail`, { names: names.join(', ') }),
            ].join('\n')}
            onPress={() => open(finding)}
          />
        );
      })}
      {findings.length > shownCount && (
        <Button
          label={t('check.showMore')}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
