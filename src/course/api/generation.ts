import Joi from 'joi';
import type { Range } from '../limits';
import { fitsLength } from '../text';

export const LEVELS = ['beginner', 'intermediate', 'advanced'] as const;
export type Level = (typeof LEVELS)[number];

/** In code points. */
export const MAX_TOPIC_LENGTH = 500;

export const GENERATION_RANGES = {
  lessons: { min: 1, max: 5 },
  stagesPerLesson: { min: 1, max: 6 },
} as const satisfies Record<string, Range>;

export const GENERATION_TIME_LIMIT_MS = 5 * 60_000;

/** The body of `POST /ai/courses`. */
export interface GenerationRequest {
  topic: string;
  level: Level;
  lessons: number;
  stagesPerLesson: number;
}

const count = ({ min, max }: Range) =>
  Joi.number().strict().integer().min(min).max(max);

export const generationRequestSchema = Joi.object<GenerationRequest>({
  topic: Joi.string()
    .replace(/\0/g, '')
    .trim()
    .custom((topic: string, { error }) =>
      fitsLength(topic, MAX_TOPIC_LENGTH)
        ? topic
        : error('string.max', { limit: MAX_TOPIC_LENGTH }),
    ),
  level: Joi.valid(...LEVELS),
  lessons: count(GENERATION_RANGES.lessons),
  stagesPerLesson: count(GENERATION_RANGES.stagesPerLesson),
}).prefs({ presence: 'required' });
