import type { GenerationRequest } from '../../../src/course/api/generation';
import type { Course } from '../../../src/course/types';

export interface CourseWriter {
  /**
   * Writes a valid course of the requested size, of text and shapes only. Rejects with a
   * WriterError, or with anything at all once `signal` has aborted.
   */
  write(request: GenerationRequest, signal: AbortSignal): Promise<Course>;
}

export type WriterFault =
  'invalid_ai_output' | 'ai_busy' | 'ai_timeout' | 'ai_failed';

/** Its message goes to the log and the job's row, so it holds no topic, key or model text. */
export class WriterError extends Error {
  constructor(
    readonly fault: WriterFault,
    message: string,
  ) {
    super(message);
  }
}
