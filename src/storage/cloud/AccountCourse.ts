/** Backup state and consent belong to one account, though the course belongs to the phone. */
export interface AccountCourse {
  accountId: string;
  courseId: string;
}

export const OF_ACCOUNT_COURSE = 'course_id = ? AND account_id = ?';

export const keyValues = ({ courseId, accountId }: AccountCourse) => [
  courseId,
  accountId,
];
