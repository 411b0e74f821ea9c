import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { checkCourse } from '../../storage/courses/checkCourse';
import { useDevice } from '../common/useDevice';
import { courseKey } from '../course/useCourseData';

/** Checks the course now, and again on coming back from an edit. Unmounting stops it. */
export function useCourseCheck(courseId: string) {
  const { database } = useDevice();
  const [progress, onProgress] = useState(0);
  const query = useQuery({
    queryKey: courseKey(courseId, 'check'),
    queryFn: ({ signal }) =>
      checkCourse(database, courseId, { signal, onProgress }),
    subscribed: useIsFocused(),
    refetchOnMount: 'always',
  });
  return { query, progress };
}
