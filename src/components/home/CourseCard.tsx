import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { SAMPLES } from '../../config/samples';
import { useFormats } from '../../hooks/common/useFormats';
import type { CourseSummary } from '../../storage/courses/courses';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { CourseCover } from '../course/CourseCover';
import { PlayedShare } from './PlayedShare';

interface CourseCardProps {
  course: CourseSummary;
  onDuplicate(courseId: string): void;
}

// A sample plays at a tap and offers a copy; any other course opens its details.
export function CourseCard({ course, onDuplicate }: CourseCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formats = useFormats();
  const sample = SAMPLES.find(({ document }) => document.id === course.id);
  const detail = sample
    ? t('home.minutes', { minutes: sample.minutes })
    : formats.day(course.updatedAt);
  return (
    <Card
      picture={
        <CourseCover
          course={course}
          style={sample && { backgroundColor: sample.tint }}
        />
      }
      title={course.title}
      caption={`${t('common.lessons', { count: course.lessonCount })} · ${detail}`}
      borderColor={sample?.accent}
      onPress={() =>
        navigation.navigate(sample ? 'Player' : 'CourseDetail', {
          courseId: course.id,
        })
      }
      corner={
        sample && (
          <IconButton
            icon={Copy}
            label={t('home.duplicateSample', { title: course.title })}
            onPress={() => onDuplicate(course.id)}
          />
        )
      }
    >
      <PlayedShare courseId={course.id} />
    </Card>
  );
}
