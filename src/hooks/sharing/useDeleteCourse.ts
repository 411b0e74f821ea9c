import { deleteBackup } from '../../cloud/backup/backupList';
import { unansweredFolder } from '../../cloud/backup/requestFiles';
import { tolerate } from '../../cloud/CloudError';
import { deleteCourse } from '../../storage/courses/courses';
import { removeUnusedMedia } from '../../storage/media/cleanUp';
import { useCloud, useConnection } from '../account/useCloud';
import { useWithSession } from '../account/useWithSession';
import { useDevice } from '../common/useDevice';
import { useCourseEdit } from '../course/useCourseData';
import { useServerChanged } from '../account/useServerQuery';

/** Deletes a course and the media that only it used. It gives false if the user left Sign-in. */
export function useDeleteCourse(courseId: string) {
  const { files } = useDevice();
  const { backups } = useCloud();
  const { user } = useConnection();
  const withSession = useWithSession();
  const serverChanged = useServerChanged();
  const deleteOnServer = () =>
    withSession(async session => {
      await deleteBackup(session, courseId);
      await serverChanged();
      return true;
    }).catch(tolerate('cancelled'));

  return useCourseEdit(courseId, async (database, withBackup: boolean) => {
    if (user) {
      await backups.cancel({ accountId: user.id, courseId });
    }
    if (withBackup && !(await deleteOnServer())) {
      return false;
    }
    await files.remove(unansweredFolder(files, courseId));
    await deleteCourse(database, courseId);
    await removeUnusedMedia({ database, files });
    return true;
  });
}
