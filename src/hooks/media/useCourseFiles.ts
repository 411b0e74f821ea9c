import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { UserError } from '../../course/UserError';
import type { PickedFile } from '../../device/pickers';
import { listMediaInUse } from '../../storage/media/shelf';
import { exportCourse } from '../../storage/packages/exportCourse';
import {
  importCourse,
  type ImportedCourse,
} from '../../storage/packages/importCourse';
import { useDevice } from '../common/useDevice';
import { useLongTask } from '../common/useLongTask';
import { useCourseChanged, useCourseQuery } from '../course/useCourseData';

export function useCourseImport(onImported: (course: ImportedCourse) => void) {
  const device = useDevice();
  const courseChanged = useCourseChanged();
  const [progress, setProgress] = useState(0);
  const { mutate, data, error } = useMutation({
    mutationFn: (file: PickedFile) => importCourse(device, file, setProgress),
    async onSuccess(course) {
      await courseChanged(course.courseId);
      onImported(course);
    },
    onError(failure) {
      if (!(failure instanceof UserError)) {
        device.crashReports.report(failure);
      }
    },
  });
  return { start: mutate, progress, imported: data, error };
}

export function useCourseExport(courseId: string) {
  const device = useDevice();
  const { data: media } = useCourseQuery(courseId, ['mediaInUse'], database =>
    listMediaInUse(database, courseId),
  );
  const task = useLongTask<void>(async (_, onProgress) => {
    const { path, mime } = await exportCourse(device, courseId, onProgress);
    await device.sharing.shareFile(path, mime);
  });
  return { ...task, media };
}
