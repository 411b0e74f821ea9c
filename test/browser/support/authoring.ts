import { button, choose, heading, tap, type } from './screen';
import { expect } from './test';

/** From Home to the new course's details. */
export async function newCourse(page, title) {
  await tap(page, 'New course');
  await type(page, 'Title', title);
  await tap(page, 'Save');
  await expect(heading(page, title)).toBeVisible();
}

/** On a course's details. Without a title, the lesson keeps the one offered. */
export async function addLesson(page, title) {
  await tap(page, 'Add lesson');
  if (title) {
    await type(page, 'Title', title);
  }
  await tap(page, 'Save');
  await expect(button(page, 'Add lesson')).toBeVisible();
}

/** From a lesson to the editor. */
export async function addBlankStage(page) {
  await tap(page, 'Add stage', /^Blank stage/);
  await expect(button(page, 'Add text')).toBeVisible();
}

/** From Home to the editor, in a new course with one lesson and one empty stage. */
export async function openNewStage(page, courseTitle = 'Valve Basics') {
  await newCourse(page, courseTitle);
  await addLesson(page);
  await tap(page, /^1 Lesson 1/);
  await addBlankStage(page);
}

/** From a lesson or the editor. Each answer is its text and its feedback; `right` counts from 1. */
export async function addQuestion(page, question, answers, right) {
  await tap(page, 'Add stage', /^Check question/);
  await type(page, 'Question', question);
  for (const [index, [answer, feedback]] of answers.entries()) {
    await type(page, `Answer ${index + 1}`, answer);
    await type(page, `Feedback ${index + 1}`, feedback);
  }
  await choose(page, String(right));
  await tap(page, 'Done');
  await expect(button(page, 'Add text')).toBeVisible();
}
