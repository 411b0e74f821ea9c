import { ONE_TIME_CODE } from '../../../src/course/api/account';

export const en = {
  language: 'en',
  mail: {
    subject: (code: string) => `${code} is your Benchstep code`,
    heading: 'Your sign-in code',
    instruction: 'Enter this code in Benchstep to sign in:',
    validity: `It works once, for ${ONE_TIME_CODE.minutes} minutes. Never pass it on.`,
    notYou:
      'If you did not ask for a code, ignore this e-mail. Nobody can sign in without it.',
  },
  sms: {
    signIn: (code: string) => `${code} is your Benchstep sign-in code.`,
    confirmPhone: (code: string) =>
      `${code} confirms this number for Benchstep.`,
  },
  linkPage: {
    heading: 'A course has been shared with you',
    explanation:
      'Open it on your phone and learn step by step, right at the equipment.',
    open: 'Open in Benchstep',
    byHand: 'Or tap “Import shared course” in the app and enter this code:',
    brokenHeading: 'This link is incomplete',
    brokenExplanation:
      'Check that you copied all of it, or ask your instructor for the code.',
  },
  csv: {
    delimiter: ',',
    fileName: (title: string) => `${title} results.csv`,
    learner: 'Learner',
    version: 'Version',
    status: 'Status',
    startedAt: 'Started (UTC)',
    finishedAt: 'Completed (UTC)',
    seconds: 'Seconds',
    right: 'Right first time',
    asked: 'Asked',
    score: 'Score (%)',
    wrongTaps: 'Wrong taps',
    started: 'Started',
    completed: 'Completed',
  },
};

export type Phrases = typeof en;
