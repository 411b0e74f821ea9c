import { addBlankStage, addLesson, newCourse } from '../support/authoring';
import { addElement, addTrigger, restartApp } from '../support/editing';
import {
  button,
  choose,
  heading,
  tap,
  text,
  toggle,
  type,
} from '../support/screen';
import { drawn, expectNotDrawn, openTab, tapDrawn } from '../support/stage';
import { expect, test } from '../support/test';

const at = (x, y) => ({ 'Position X': x, 'Position Y': y, 'Position Z': 0 });

async function addStage(page, title) {
  await addBlankStage(page);
  await tap(page, /^Stage settings/);
  await type(page, 'Title', title);
  await tap(page, 'Close');
}

async function addTappable(page, kind, fields, ...trigger) {
  await addElement(page, kind, fields);
  await openTab(page, 'Triggers');
  await addTrigger(page, ...trigger);
  await tap(page, 'Close');
}

async function buildFirstLesson(page) {
  await addStage(page, 'Find the casing');
  await addElement(page, 'Text', {
    place: at(0, 0.35),
    look: { Text: 'The casing holds pressure', Name: 'Casing label' },
  });
  await toggle(page, 'Visible at start');
  await tap(page, 'Close');
  await addTappable(
    page,
    'Sphere',
    { look: { Name: 'Casing' } },
    'Casing label',
  );
}

async function buildSecondLesson(page) {
  await addStage(page, 'Tap both isolation points');
  await addTappable(
    page,
    'Cube',
    { place: at(-0.25, 0.1), look: { Name: 'Breaker', Colour: 'EF4444' } },
    'Hide',
    'Breaker',
  );
  await addTappable(
    page,
    'Sphere',
    { place: at(0.25, 0.1), look: { Name: 'Inlet valve', Colour: '22C55E' } },
    'Hide',
    'Inlet valve',
  );
  await addElement(page, 'Arrow', {
    place: at(-0.25, 0.35),
    look: { Name: 'Pointer' },
  });
  await toggle(page, 'Visible at start');
  await openTab(page, 'Animation');
  await choose(page, 'Bob');
  await tap(page, /^Stage settings/);
  await toggle(page, 'Advance by trigger only');
  await addTrigger(page, 'Timer', 'Pointer');
  await addTrigger(page, 'All taps done', 'Next stage');
  await expect(button(page, /^(After|When)/)).toHaveText([
    'After 5 s, show Pointer',
    'When all required taps are done, go to the next stage',
  ]);
  await tap(page, 'Close');

  await addStage(page, 'Prove it is dead');
  await addElement(page, 'Text', {
    place: at(0, 0.35),
    look: { Text: 'Try the start button. Nothing should move.', Name: 'Check' },
  });
  await tap(page, 'Close');
  await addElement(page, 'Panel', {
    look: { Name: 'Start again', Colour: '7C3AED' },
  });
  await openTab(page, 'Triggers');
  await tap(page, 'Add trigger');
  await choose(page, 'Go to stage');
  await tap(page, /Choose another lesson/, 'Know the pump');
  await choose(page, 'Find the casing');
  await tap(page, 'Save');
}

async function tapInPlayer(page, name) {
  await expect(button(page, name)).toBeAttached();
  await tapDrawn(page, name);
}

async function playToLastStage(page, { waitsForPointer }) {
  await expect(heading(page, 'Find the casing')).toBeVisible();
  await expectNotDrawn(page, 'Casing label');
  await tapInPlayer(page, 'Casing');
  await drawn(page, 'Casing label');
  await tap(page, 'Next');

  await tapInPlayer(page, 'Breaker');
  await expectNotDrawn(page, 'Breaker');
  await expect(button(page, /^(Next|Previous|Skip)$/)).toHaveCount(0);
  if (waitsForPointer) {
    await expect(button(page, 'Pointer')).toBeAttached();
  }
  await tapInPlayer(page, 'Inlet valve');
  await expect(heading(page, 'Prove it is dead')).toBeVisible();
  await expect(text(page, 'Stage 3 of 3')).toBeVisible();
}

test('a course is built through the screens, survives a restart, and plays to its end', async ({
  page,
}) => {
  await newCourse(page, 'Pump Isolation');
  await addLesson(page, 'Know the pump');
  await addLesson(page, 'Isolate it');
  await tap(page, /^1 Know the pump/);
  await buildFirstLesson(page);
  await tap(page, 'Back', 'Back', /^2 Isolate it/);
  await buildSecondLesson(page);

  await restartApp(page);
  await tap(page, /^Pump Isolation/, 'Play');
  await playToLastStage(page, { waitsForPointer: true });
  await tapInPlayer(page, 'Start again');
  await playToLastStage(page, { waitsForPointer: false });
  await tap(page, 'Next');
  await expect(heading(page, 'Course completed')).toBeVisible();
});
