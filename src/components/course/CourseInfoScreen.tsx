import { StackActions, useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../config/routes';
import { cleanText, cleanTitle } from '../../course/text';
import { useCourse } from '../../hooks/course/useCourses';
import { useSaveCourseInfo } from '../../hooks/course/useSaveCourseInfo';
import type { CourseSummary } from '../../storage/courses/courses';
import type { InfoWithCover } from '../../storage/media/cover';
import { Button } from '../common/Button';
import { FormTextField } from '../common/FormTextField';
import { LeaveGuard } from '../layout/LeaveGuard';
import { LoadedScreen } from '../layout/LoadedScreen';
import { Screen } from '../layout/Screen';
import { CoverField } from '../media/CoverField';

const NEW_COURSE = { title: '', description: '', coverAssetId: null };

export function CourseInfoScreen({ route }: ScreenProps<'CourseInfo'>) {
  const { courseId } = route.params;
  return courseId ? (
    <StoredCourseForm courseId={courseId} />
  ) : (
    <CourseInfoForm />
  );
}

function StoredCourseForm({ courseId }: { courseId: string }) {
  return (
    <LoadedScreen query={useCourse(courseId)}>
      {course => <CourseInfoForm course={course} />}
    </LoadedScreen>
  );
}

function CourseInfoForm({ course }: { course?: CourseSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const save = useSaveCourseInfo(course?.id);
  const { control, handleSubmit, formState } = useForm<InfoWithCover>({
    defaultValues: { ...(course ?? NEW_COURSE), newCover: null },
  });
  // A new course has no details screen behind this one, so that screen takes this one's place.
  const submit = handleSubmit(info =>
    save.mutate(info, {
      onSuccess: courseId =>
        navigation.dispatch(StackActions.popTo('CourseDetail', { courseId })),
    }),
  );

  return (
    <Screen
      title={t(course ? 'course.editInfo' : 'home.newCourse')}
      footer={
        <Button
          variant="primary"
          label={t('common.save')}
          busy={save.isPending}
          onPress={submit}
        />
      }
    >
      <FormTextField
        control={control}
        name="title"
        rule={cleanTitle}
        label={t('common.title')}
        placeholder={t('course.info.titleExample')}
        autoFocus={!course}
        returnKeyType="done"
      />
      <FormTextField
        control={control}
        name="description"
        rule={typed => cleanText(typed, 'description')}
        label={t('course.info.description')}
        placeholder={t('course.info.descriptionExample')}
        multiline
      />
      <CoverField courseId={course?.id} control={control} />
      {formState.isDirty && <LeaveGuard />}
    </Screen>
  );
}
