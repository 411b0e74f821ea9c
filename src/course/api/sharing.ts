import type { Course } from '../types';

/** Leaves out 0, O, 1 and I, which are misread from a whiteboard. */
export const SHARE_CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
export const SHARE_CODE_LENGTH = 8;

const SHARE_CODE = new RegExp(
  `^[${SHARE_CODE_ALPHABET}]{${SHARE_CODE_LENGTH}}$`,
);
const CODE_IN_LINK = /\/s\/([\w-]+)/i;

/** Finds the code in what a user typed or pasted: the code itself, or a message with its link. */
export function parseShareCode(text: string): string | null {
  const code = (CODE_IN_LINK.exec(text)?.[1] ?? text)
    .replace(/[\s\p{Pd}\p{Cf}]/gu, '')
    .toUpperCase();
  return SHARE_CODE.test(code) ? code : null;
}

/** "ABCD-EFGH", which is easier to read out. */
export function formatShareCode(code: string): string {
  const half = SHARE_CODE_LENGTH / 2;
  return `${code.slice(0, half)}-${code.slice(half)}`;
}

/** The answer to `POST /courses/{id}/share`. */
export interface Share {
  code: string;
  link: string;
  /** The `remoteVersion` of the backup that was published. */
  version: number;
}

/** The answer to `GET /shared/{code}`. */
export interface SharedCourse {
  version: number;
  course: Course;
}
