import {
  saveInfoWithCover,
  type InfoWithCover,
} from '../../storage/media/cover';
import { useDevice } from '../common/useDevice';
import { ALL_COURSES, useCourseEdit } from './useCourseData';

/** Saves a course's info, creating the course if there is no id, and gives its id. */
export function useSaveCourseInfo(courseId: string | undefined) {
  const device = useDevice();
  return useCourseEdit(courseId ?? ALL_COURSES, (_, info: InfoWithCover) =>
    saveInfoWithCover(device, courseId, info),
  );
}
