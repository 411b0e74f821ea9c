import { courseOf, shape, stageOf, wire } from '../../support/builders';
import { openNewStage } from '../support/authoring';
import { importCourse } from '../support/courses';
import {
  addElement,
  fillIn,
  restartApp,
  wireAToShowB,
} from '../support/editing';
import { button, field, heading, tap, text, type } from '../support/screen';
import { drawn, openTab, selectFromList } from '../support/stage';
import { expect, test } from '../support/test';

test('fields take values as people type them, and keep the old one for nonsense', async ({
  page,
}) => {
  await openNewStage(page);
  await addElement(page, 'Cube', {
    place: { 'Position X': '-0,25', 'Rotation Y': '-90', Scale: '99' },
  });
  await field(page, 'Position Y').tap();
  await field(page, 'Position Y').clear();
  await page.keyboard.type('5 m\n');
  for (const [name, shown] of Object.entries({
    'Position X': '-0.25',
    'Position Y': '0.10',
    'Rotation Y': '270',
    Scale: '10.00',
  })) {
    await expect(field(page, name)).toHaveValue(shown);
  }
  await tap(page, 'Undo');
  await expect(field(page, 'Scale')).toHaveValue('1.00');

  await openTab(page, 'Look');
  await fillIn(page, { Colour: 'f80', Name: ' ' });
  await expect(field(page, 'Colour')).toHaveValue('#FF8800');
  await expect(text(page, 'Name required')).toBeVisible();
  await expect(heading(page, 'Cube')).toBeVisible();
});

test('typing keeps its spaces and its caret, and is one undo step', async ({
  page,
}) => {
  await openNewStage(page);
  await addElement(page, 'Text', { look: { Text: '' } });
  await page.keyboard.type('the valve ');
  await page.keyboard.press('Home');
  await page.keyboard.type('Close ');
  await expect(field(page, 'Text')).toHaveValue('Close the valve ');
  await tap(page, 'Undo');
  await expect(field(page, 'Text')).toHaveValue('Your text');
});

test('an edit made just before leaving is kept, and so is one still being typed at a restart', async ({
  page,
}) => {
  await openNewStage(page);
  await addElement(page, 'Cube', { look: { Name: 'Left at once' } });
  await tap(page, 'Back', /^1 Stage 1 1 element/);
  await selectFromList(page, 'Left at once');

  await openTab(page, 'Look');
  await type(page, 'Name', 'Never left');
  await restartApp(page);
  await tap(page, /^Valve Basics/, /^1 Lesson 1/, /^1 Stage 1/);
  await drawn(page, 'Never left');
});

test('Back closes the top overlay first', async ({ page }) => {
  await openNewStage(page);
  await addElement(page, 'Cube');
  await openTab(page, 'Triggers');
  await tap(page, 'Add trigger', 'Elements');
  for (const title of ['Elements', 'Trigger', 'Cube']) {
    await expect(heading(page, title)).toBeVisible();
    await page.keyboard.press('Escape');
  }
  await expect(button(page, 'Add text')).toBeVisible();
});

test('elements are pasted into another course with the triggers among them', async ({
  page,
}) => {
  await openNewStage(page);
  await wireAToShowB(page);
  await tap(page, 'Elements', 'Select all', 'Copy', 'Back', 'Back', 'Back');
  await openNewStage(page, 'Second course');
  await tap(page, 'Paste');
  await selectFromList(page, 'A');
  await openTab(page, 'Triggers');
  await expect(button(page, 'When A is tapped, show B')).toBeVisible();
});

test('a jump to a deleted stage is flagged, and opening and saving it changes nothing', async ({
  page,
}) => {
  await importCourse(
    page,
    courseOf([wire(stageOf('Jumps'), 30, 'gotoStage', stageOf('Deleted'))]),
  );
  await tap(
    page,
    /^1 Lesson 1/,
    '1 Jumps Target stage was deleted',
    /^Stage settings/,
  );
  await tap(page, /^After 30 s, go to a deleted stage/, 'Save');
  await expect(
    button(page, /^After 30 s, go to a deleted stage/),
  ).toBeVisible();
  await expect(button(page, 'Undo')).toBeDisabled();
});

test('at a limit, the button says which one', async ({ page }) => {
  const full = stageOf(
    'Full',
    Array.from({ length: 40 }, (_, index) => shape(`Part ${index}`)),
  );
  await importCourse(
    page,
    courseOf(
      [full, ...Array.from({ length: 29 }, () => stageOf('Empty'))],
      ...Array(49).fill([]),
    ),
  );
  await tap(page, 'Add lesson');
  await expect(
    text(page, 'A course can have at most 50 lessons'),
  ).toBeVisible();
  await tap(page, /^1 Lesson 1 /, /^1 Full/, 'Add text');
  await expect(
    text(page, 'A stage can have at most 40 elements'),
  ).toBeVisible();
  await tap(page, 'Next stage from this one');
  await expect(text(page, 'A lesson can have at most 30 stages')).toBeVisible();
  await expect(button(page, 'Undo')).toBeDisabled();
});

test('each stage keeps its own undo, and making the next stage can be undone', async ({
  page,
}) => {
  await openNewStage(page);
  await addElement(page, 'Cube');
  await tap(page, 'Close', 'Next stage from this one', 'Close');
  await expect(page.getByRole('tab')).toHaveCount(2);
  await tap(page, 'Undo');
  await expect(page.getByRole('tab')).toHaveCount(1);
  await tap(page, 'Undo', 'Back');
  await expect(button(page, /^\d Stage/)).toHaveText([/Stage 10 elements/]);
});

test('the field in use stays in sight when a keyboard takes most of the screen', async ({
  page,
}) => {
  await openNewStage(page);
  await addElement(page, 'Cube');
  await field(page, 'Stretch Z').tap();
  await page.addStyleTag({
    content: '#root { height: 280px; overflow: hidden }',
  });
  await expect(field(page, 'Stretch Z')).toBeInViewport({ ratio: 1 });
});
