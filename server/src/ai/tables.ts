import { EntitySchema } from 'typeorm';
import type { GenerationRequest } from '../../../src/course/api/generation';
import { reference } from '../database/references';
import type { WriterFault } from './CourseWriter';

export interface AiJob extends GenerationRequest {
  id: string;
  userId: string;
  status: 'pending' | 'done' | 'failed';
  error: WriterFault | 'cancelled' | null;
  createdAt: Date;
}

export const AiJobs = new EntitySchema<AiJob>({
  name: 'ai_jobs',
  columns: {
    id: { type: 'uuid', primary: true },
    userId: { type: 'uuid' },
    topic: { type: 'text' },
    level: { type: 'text' },
    lessons: { type: 'integer' },
    stagesPerLesson: { type: 'integer' },
    status: { type: 'text' },
    error: { type: 'text', nullable: true },
    createdAt: { type: 'timestamptz' },
  },
  foreignKeys: [reference('userId', 'users')],
  indices: [{ columns: ['userId', 'createdAt'] }],
});
