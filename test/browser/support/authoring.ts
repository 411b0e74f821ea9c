import { button, heading, tap, type } from './screen';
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
