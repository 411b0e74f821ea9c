import {
  RESOLUTIONS,
  type Conflict,
  type ConflictChoice,
} from '../../cloud/backup/restore';
import { useCloud } from '../account/useCloud';
import { useCloudTask } from '../account/useCloudTask';
import { useCourseChanged } from '../course/useCourseData';

export function useResolveConflict() {
  const { backups } = useCloud();
  const courseChanged = useCourseChanged();
  return useCloudTask(
    async (session, conflict: Conflict & { choice: ConflictChoice }, task) => {
      await RESOLUTIONS[conflict.choice](session, conflict, task);
      void backups.resume();
      await courseChanged(conflict.courseId);
    },
  );
}
