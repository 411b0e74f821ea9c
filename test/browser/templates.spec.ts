import { generateCourse } from '../../dev/generateCourse';
import { addLesson, addQuestion, newCourse } from './support/authoring';
import { importCourse } from './support/courses';
import {
  button,
  choose,
  field,
  heading,
  tap,
  text,
  type,
} from './support/screen';
import { drawn, tapDrawn } from './support/stage';
import { expect, test } from './support/test';

async function openNewLesson(page) {
  await newCourse(page, 'Valve Basics');
  await addLesson(page);
  await tap(page, /^1 Lesson 1/);
}

async function addFromTemplate(page, template, fields) {
  await tap(page, 'Add stage', new RegExp(`^${template}`));
  for (const [name, words] of Object.entries(fields)) {
    await type(page, name, words);
  }
  await tap(page, 'Done');
  await expect(button(page, 'Add text')).toBeVisible();
  await tap(page, 'Back');
  await expect(heading(page, 'Lesson 1')).toBeVisible();
}

test('a four-answer question with feedback takes at most 15 touches, and plays', async ({
  page,
}) => {
  await openNewLesson(page);
  await page.evaluate(() => {
    window.touchCount = 0;
    addEventListener('pointerdown', () => window.touchCount++, true);
  });
  const answers = [
    ['Anticlockwise', 'That opens it.'],
    ['Clockwise', 'Until it stops.'],
    ['Up', 'It does not lift.'],
    ['Down', 'It does not push.'],
  ];
  await addQuestion(page, 'Which way closes it?', answers, 2);
  expect(await page.evaluate(() => window.touchCount)).toBe(13);

  await tap(page, 'Back', 'Play');
  await expect(text(page, 'Tap the right answer.')).toBeVisible();
  await tapDrawn(page, 'Up');
  await expect(text(page, 'It does not lift.')).toBeVisible();
  await tapDrawn(page, 'Clockwise');
  await expect(heading(page, 'Course completed')).toBeVisible();
});

test('the other templates give stages that a finger can play', async ({
  page,
}) => {
  await openNewLesson(page);
  await addFromTemplate(page, 'Explain', {
    Heading: 'Why',
    'Point 2': 'Seals wear',
  });
  await addFromTemplate(page, 'Label the parts', {
    Heading: 'Parts',
    'Part 1': 'Knob',
    'Part 2': 'Stem',
  });
  await addFromTemplate(page, 'Do a step', {
    'What to do': 'Press it',
    'Part 1': 'Stop button',
  });
  await addFromTemplate(page, 'Steps in order', {
    Heading: 'Order',
    'Step 1': 'Close',
    'Step 2': 'Drain',
  });
  await addFromTemplate(page, 'Safety warning', {
    Hazard: 'Hot',
    'Precaution 1': 'Gloves',
  });

  await tap(page, 'Play');
  await drawn(page, 'Seals wear');
  await tap(page, 'Next');
  await tapDrawn(page, 'Stem');
  await drawn(page, '“Stem”');
  await tap(page, 'Next');
  await tapDrawn(page, 'Stop button');
  await tapDrawn(page, 'Drain');
  await expect(text(page, /^Not yet/)).toBeVisible();
  await tapDrawn(page, 'Close');
  await drawn(page, '1. Close');
  await tapDrawn(page, 'Drain');
  await tapDrawn(page, 'Gloves');
  await expect(heading(page, 'Course completed')).toBeVisible();
});

test('a form says what it lacks, and loses nothing without asking', async ({
  page,
}) => {
  await openNewLesson(page);
  await tap(page, 'Add stage', /^Check question/);
  await type(page, 'Question', 'Which?');
  await page.keyboard.press('Enter');
  await expect(field(page, 'Answer 1')).toBeFocused();
  await type(page, 'Answer 1', 'This');
  await tap(page, 'Done');
  await expect(page.getByRole('alert')).toHaveText([
    'Fill this in',
    'Choose the right answer',
  ]);
  await tap(page, 'Close', 'Keep editing', 'Add an answer');
  await expect(button(page, 'Add an answer')).toBeHidden();
  await type(page, 'Answer 5', 'That');
  await choose(page, '5');
  await tap(page, 'Done');
  await expect(button(page, 'Add text')).toBeVisible();
  await tap(page, 'Back');
  await expect(button(page, /Which\? 3 elements · 1 trigger/)).toBeVisible();
});

test('at the limit, Add stage names the limit before it asks for anything', async ({
  page,
}) => {
  await importCourse(
    page,
    generateCourse({ lessons: 1, stages: 30, elements: 0 }, 1),
  );
  await tap(page, /^1 Lesson 1/, 'Add stage');
  await expect(text(page, 'A lesson can have at most 30 stages')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});
