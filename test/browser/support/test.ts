import { test as base, expect } from '@playwright/test';

export { expect };

/** Opens the app on a fresh install, with the camera denied unless the switches say otherwise. */
async function install(page, switches, problems) {
  page.on('pageerror', error => problems.push(error.stack));
  page.on(
    'console',
    message =>
      message.text().startsWith('Crash report') &&
      problems.push(message.text()),
  );
  await page.addInitScript(
    initial =>
      Object.entries(initial).forEach(
        ([name, isOn]) => (localStorage[`switch:${name}`] ??= isOn),
      ),
    { camera: false, ...switches },
  );
  await page.goto('/');
  return page;
}

export const test = base.extend({
  switches: [{}, { option: true }],

  /** Uncaught errors and crash reports. Any that is left here fails the test. */
  async problems({}, provide) {
    const problems = [];
    await provide(problems);
    expect(problems).toEqual([]);
  },

  async page({ page, switches, problems }, provide) {
    await provide(await install(page, switches, problems));
  },

  /** Gives another phone: a separate browser profile with its own fresh install. */
  async newPhone({ browser, switches, problems }, provide) {
    const contexts = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      return install(await context.newPage(), switches, problems);
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});
