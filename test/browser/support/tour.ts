import { readFileSync } from 'node:fs';
import { signIn } from './account';
import { importCourse, importFile } from './courses';
import {
  button,
  choose,
  field,
  heading,
  setSwitch,
  tap,
  text,
  type,
} from './screen';
import { takeSharedLink } from './sharing';
import { anchorOnBench, drawn, openTab, selectFromList } from './stage';

const LONG =
  'Isolating, locking and proving the main inlet gate valve on cooling line twelve';

function longTitledCourse() {
  const course = JSON.parse(
    readFileSync('assets/samples/gate-valve.json', 'utf8'),
  );
  const [lesson] = course.lessons;
  const [stage] = lesson.stages;
  course.title = lesson.title = stage.title = stage.elements[0].name = LONG;
  course.lessons[1].stages = [
    { id: crypto.randomUUID(), title: 'Last', elements: [], triggers: [] },
  ];
  return course;
}

/** Opens something by these buttons, looks at it, and closes it with Back. */
async function peek(page, look, name, ...buttons) {
  await tap(page, ...buttons);
  await look(name);
  await page.keyboard.press('Escape');
}

async function courseScreens(page, look) {
  await heading(page, 'No courses yet').waitFor();
  await look('empty Home');
  await peek(page, look, 'import', 'Import shared course');
  await importFile(page, { name: 'notes.json', buffer: Buffer.from('{}') });
  await heading(page, 'The course was not imported').waitFor();
  await look('failed import');
  await page.reload();

  await tap(page, 'New course', 'Save');
  await look('course info');
  await peek(page, look, 'cover source', /^Choose cover/);
  await tap(page, 'Back');
  await importCourse(page, longTitledCourse());
  await look('course');
  await peek(page, look, 'delete course', 'Delete');
  await peek(page, look, 'course check', /^Course check/);
  await peek(page, look, 'add lesson', 'Add lesson');
  await tap(page, /^1 /);
  await button(page, 'Add stage').waitFor();
  await look('lesson');
  await peek(page, look, 'stage menu', `Options for ${LONG}`);
  await tap(page, 'Add stage');
  await look('add stage');
  await tap(page, /^Check question/);
  await look('template form');
  await page.reload();
  await button(page, 'New course').waitFor();
  await look('Home');
}

async function editorScreens(page, look) {
  await importCourse(page, longTitledCourse());
  await tap(page, /^1 .* stages$/, /^1 .* triggers?$/);
  await button(page, 'Add text').waitFor();
  await look('first visit');
  await peek(page, look, 'add shape', 'Got it', 'Add shape');
  await peek(page, look, 'import media', 'Import');
  await peek(page, look, 'elements', 'Elements');
  await peek(page, look, 'group', 'Elements', 'Select all');
  await selectFromList(page, LONG);
  for (const tab of ['Place', 'Look', 'Animation', 'Triggers']) {
    await openTab(page, tab);
    await look(tab);
  }
  await tap(page, 'Add trigger');
  await choose(page, 'Go to stage');
  await look('trigger');
  await tap(page, /^Stage settings/);
  await look('stage settings');
  await peek(page, look, 'marks', /^Line up with equipment/);
}

async function playerScreens(page, look) {
  await importCourse(page, longTitledCourse());
  await setSwitch(page, 'camera', true);
  await tap(page, 'Play');
  await drawn(page, 'reticle');
  await look('coaching');
  await anchorOnBench(page);
  await button(page, 'Next').waitFor();
  await look('Player in the room');
  await tap(page, 'Switch to the 3D preview');
  await look('Player');
  await tap(page, /Show lessons$/);
  await look('lessons');
  await tap(page, /^2 /, 'Exit', 'Play');
  await button(page, 'Continue').waitFor();
  await look('resume');
  await tap(page, 'Continue', 'Next');
  await look('completion');
}

async function accountScreens(page, look) {
  await tap(page, 'Settings', /^Sign in/);
  await field(page, 'E-mail address').waitFor();
  await look('sign-in');
  await signIn(page);
  await look('Settings');
  await peek(page, look, 'mobile number', /^Mobile number/);
  await tap(page, 'Back', 'Generate with AI');
  await type(page, 'Topic', 'Bleeding a radiator');
  await look('generate');
  await tap(page, 'Generate');
  await button(page, 'Create').waitFor();
  await look('outline');
  await tap(page, 'Create', 'Share', 'Share link');
  await takeSharedLink(page);
  await look('share');
  await tap(page, 'Close', /^Results/);
  await heading(page, 'No results yet').waitFor();
  await look('results');
  await tap(page, 'Back');
  await setSwitch(page, 'airplane', true);
  await text(page, 'Offline').first().waitFor();
  await look('offline course');
}

/** Walks through the app from a fresh install, and calls `look` with the name of each thing that opens. */
export const TOURS = {
  courseScreens,
  editorScreens,
  playerScreens,
  accountScreens,
};
