import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { Routes } from '../../config/routes';
import { duplicateCourse } from '../../storage/courses/duplicateCourse';
import { useDevice } from '../common/useDevice';
import { useLongTask } from '../common/useLongTask';
import { useCourseChanged } from './useCourseData';

/** Copies a course and opens the copy, with Home behind it. */
export function useDuplicateCourse() {
  const { database } = useDevice();
  const navigation = useNavigation<NativeStackNavigationProp<Routes>>();
  const courseChanged = useCourseChanged();
  return useLongTask(async (originalId: string, onProgress) => {
    const courseId = await duplicateCourse(database, originalId, onProgress);
    await courseChanged(courseId);
    navigation.popTo('Home');
    navigation.navigate('CourseDetail', { courseId });
  });
}
