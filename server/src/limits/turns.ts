/** Lets each subject run `atOnce` pieces of work in this process. The rest wait, in order. */
export function createTurns(atOnce: number) {
  const lines = new Map<string, { length: number; waiting: (() => void)[] }>();

  return async <Result>(subject: string, work: () => Promise<Result>) => {
    const line = lines.get(subject) ?? { length: 0, waiting: [] };
    lines.set(subject, line);
    line.length += 1;
    if (line.length > atOnce) {
      await new Promise<void>(resolve => line.waiting.push(resolve));
    }
    try {
      return await work();
    } finally {
      line.length -= 1;
      line.waiting.shift()?.();
      if (line.length === 0) {
        lines.delete(subject);
      }
    }
  };
}
