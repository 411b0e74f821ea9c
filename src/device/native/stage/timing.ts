export const pause = (ms: number) =>
  new Promise<void>(resolve => setTimeout(resolve, ms));

/** Null when native code fails, or takes longer than `ms`: some of Viro's promises never settle. */
export function within<Answer>(ms: number, question: Promise<Answer>) {
  return new Promise<Answer | null>(resolve => {
    const timer = setTimeout(() => resolve(null), ms);
    question
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}
