import { setImmediate as endOfTurn } from 'node:timers/promises';

/**
 * Gathers the look-ups of one turn of the event loop into one call, whose answers are in the
 * order of its questions. Nothing is remembered, so every answer is newer than its question.
 */
export function batched<Question, Answer>(
  lookUp: (questions: Question[]) => Promise<Answer[]>,
): (question: Question) => Promise<Answer | undefined> {
  let waiting: Question[] = [];
  let answers: Promise<Answer[]>;
  return async question => {
    const place = waiting.push(question) - 1;
    if (place === 0) {
      answers = endOfTurn().then(() => {
        const questions = waiting;
        waiting = [];
        return lookUp(questions);
      });
    }
    return (await answers)[place];
  };
}
