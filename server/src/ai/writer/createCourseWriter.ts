import type Joi from 'joi';
import { buildCourse } from '../../../../src/course/templates/build';
import type { LessonPlan } from '../../../../src/course/templates/plan';
import { WriterError, type CourseWriter } from '../CourseWriter';
import type { ChatModel, Question } from './ChatModel';
import { outlineSchema } from './outline';
import { lessonPrompt, outlinePrompt } from './prompts';
import { lessonSchema, toStagePlan } from './stages';

/** The model writes an outline and then each lesson, in words only; templates build the stages. */
export function createCourseWriter(model: ChatModel): CourseWriter {
  async function ask<Answer>(
    question: Pick<Question, 'name' | 'instructions' | 'brief'>,
    rules: Joi.ObjectSchema<Answer>,
    signal: AbortSignal,
  ): Promise<Answer> {
    signal.throwIfAborted();
    const schema = rules['~standard'].jsonSchema.input({
      target: 'draft-2020-12',
    });
    const checked = rules.validate(
      await model.ask({ ...question, schema }, signal),
      { stripUnknown: { objects: true } },
    );
    if (checked.error) {
      const faults = checked.error.details.map(
        ({ type, path }) => `${type} at ${path.join('.')}`,
      );
      throw new WriterError(
        'invalid_ai_output',
        `The ${question.name} breaks its schema: ${faults}`,
      );
    }
    return checked.value;
  }

  return {
    async write(request, signal) {
      const outline = await ask(
        {
          name: 'outline',
          instructions: outlinePrompt(request),
          brief: request,
        },
        outlineSchema(request.lessons),
        signal,
      );
      const titles = outline.lessons.map(({ title }) => title);
      const lessons: LessonPlan[] = [];
      // One at a time: a small model server shares its context between parallel requests.
      for (const [index, lesson] of outline.lessons.entries()) {
        const { stages } = await ask(
          {
            name: 'lesson',
            instructions: lessonPrompt(request),
            brief: {
              ...request,
              earlierLessons: titles.slice(0, index),
              lesson,
              laterLessons: titles.slice(index + 1),
            },
          },
          lessonSchema(request.stagesPerLesson, lesson.parts),
          signal,
        );
        lessons.push({
          title: lesson.title,
          stages: stages.map(stage => toStagePlan(stage, lesson.parts)),
        });
      }
      return buildCourse({ ...outline, lessons });
    },
  };
}
