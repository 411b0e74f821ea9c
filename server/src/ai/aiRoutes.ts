import { finished } from 'node:stream';
import type { Express } from 'express';
import { generationRequestSchema } from '../../../src/course/api/generation';
import { userIdOf } from '../accounts/sessions';
import { ApiError } from '../http/ApiError';
import { readJson } from '../http/input';
import type { Services } from '../Services';
import { WriterError, type WriterFault } from './CourseWriter';
import { endJob, startJob } from './jobs';

const FAULT_MESSAGES: Record<WriterFault, string> = {
  invalid_ai_output: 'The model did not write a usable course',
  ai_busy: 'The model server is busy',
  ai_timeout: 'The model took too long',
  ai_failed: 'The model server failed',
};

export function aiRoutes(app: Express, services: Services): void {
  const { courseWriter, policy } = services;

  app.post('/ai/courses', async (request, response) => {
    const wanted = await readJson(request, response, generationRequestSchema);
    if (!courseWriter) {
      throw new ApiError('ai_not_set_up', 'This server has no AI model');
    }
    const jobId = await startJob(services, userIdOf(response), wanted);

    const stop = new AbortController();
    const { signal } = stop;
    const timer = setTimeout(
      () => stop.abort(new WriterError('ai_timeout', 'The time limit passed')),
      policy.aiTimeLimitMs,
    );
    // Also calls back when the client leaves, or has left already.
    finished(response, () => {
      clearTimeout(timer);
      stop.abort();
    });

    let course;
    try {
      course = await courseWriter.write(wanted, signal);
    } catch (failure) {
      const cause = signal.aborted ? signal.reason : failure;
      if (signal.aborted && !(cause instanceof WriterError)) {
        await endJob(services, jobId, 'cancelled');
        return;
      }
      const fault = cause instanceof WriterError ? cause.fault : 'ai_failed';
      await endJob(services, jobId, fault);
      throw new ApiError(fault, FAULT_MESSAGES[fault], { cause });
    }
    await endJob(services, jobId, null);
    response.json(course);
  });
}
