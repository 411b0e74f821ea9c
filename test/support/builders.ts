import {
  createCourse,
  createElement,
  createLesson,
  createStage,
  createTrigger,
} from '../../src/course/create';

export const shape = (name, fields = {}) =>
  createElement({ kind: 'shape', shape: 'cube', name, posY: 0.1, ...fields });

export const label = (name, fields = {}) =>
  createElement({ kind: 'text', name, text: name, posY: 0.35, ...fields });

export const stageOf = (title, elements = [], fields = {}) =>
  createStage({ title, elements, ...fields });

/** Adds a trigger to the stage. `when` is an event's name, a timer's seconds, or an element to tap. */
export function wire(stage, when, action, target = null) {
  const cause = {
    string: { event: when },
    number: { event: 'timer', timerSec: when },
    object: { event: 'tap', ownerType: 'element', ownerId: when.id },
  }[typeof when];
  stage.triggers.push(
    createTrigger({
      ownerType: 'stage',
      ownerId: stage.id,
      ...cause,
      action,
      targetId: target?.id,
    }),
  );
  return stage;
}

/** A course with a lesson for each list of stages. */
export function courseOf(...lessons) {
  return createCourse({
    title: 'Test course',
    lessons: lessons.map((stages, index) =>
      createLesson({ title: `Lesson ${index + 1}`, stages }),
    ),
  });
}
