import { useMutation } from '@tanstack/react-query';
import { checkLink, receiveCourse } from '../../cloud/sharing/receive';
import {
  findLink,
  findLinkedCourseId,
  type CourseLink,
} from '../../storage/cloud/courseLinks';
import { shownInline, useCloudTask } from '../account/useCloudTask';
import { useServerQuery } from '../account/useServerQuery';
import { useDevice } from '../common/useDevice';
import { useCourseChanged, useCourseQuery } from '../course/useCourseData';

/** The link that a course was opened from, if it was. */
export function useCourseLink(courseId: string) {
  return useCourseQuery(courseId, ['link'], database =>
    findLink(database, courseId),
  ).data;
}

/** Whether the link has a newer version or was revoked; undefined while the server has not said. */
export function useLinkCheck(link: CourseLink) {
  return useServerQuery(['link', link.code, link.version], session =>
    checkLink(session, link),
  ).data;
}

export function useReceiveCourse(onFailure?: (error: unknown) => void) {
  const courseChanged = useCourseChanged();
  return useCloudTask(async (session, code: string, task) => {
    const courseId = await receiveCourse(session, code, task);
    await courseChanged(courseId);
    return courseId;
  }, onFailure);
}

/** Gives the course of a share code. One that is on the phone needs no account or connection. */
export function useOpenCode() {
  const { database } = useDevice();
  const download = useReceiveCourse(shownInline);
  const { mutate, isPending } = useMutation({
    mutationFn: async (code: string) =>
      (await findLinkedCourseId(database, code)) ?? download.run(code),
  });
  return { open: mutate, isBusy: isPending, download };
}
