import { useMutation } from '@tanstack/react-query';
import { readConsent, saveConsent } from '../../storage/cloud/reports';
import { useConnection } from '../account/useCloud';
import { useDevice } from '../common/useDevice';
import { useShowError } from '../common/useErrors';
import {
  useAccountCourseQuery,
  useCloudRecordsChanged,
} from '../sharing/useAccountCourseQuery';

/** Whether the current account sends its results to a course's author. Nullish without one. */
export function useConsent(courseId: string) {
  const { database } = useDevice();
  const { user } = useConnection();
  const consent = useAccountCourseQuery(courseId, 'consent', readConsent).data;
  const { mutate: answer } = useMutation({
    mutationFn: async (isGiven: boolean) =>
      user && saveConsent(database, { accountId: user.id, courseId }, isGiven),
    onError: useShowError(),
    onSuccess: useCloudRecordsChanged(),
  });
  return { consent, email: user?.email, answer };
}
