const named = name => ({ name, exact: typeof name === 'string' });

// Roles skip whatever a sheet or another screen covers, as a screen reader does.
export const button = (page, name) => page.getByRole('button', named(name));
export const field = (page, name) => page.getByRole('textbox', named(name));
export const heading = (page, name) => page.getByRole('heading', named(name));
export const text = (page, words) =>
  page
    .getByText(words, { exact: typeof words === 'string' })
    .filter({ visible: true });

/** Taps each of the buttons in turn. */
export async function tap(page, ...names) {
  for (const name of names) {
    await button(page, name).tap();
  }
}

export const choose = (page, name) =>
  page.getByRole('radio', named(name)).tap();
export const toggle = (page, name) =>
  page.getByRole('switch', named(name)).tap();

/** Taps a field, as a finger must, and replaces its text. */
export async function type(page, name, words) {
  await field(page, name).tap();
  await field(page, name).fill(words);
}

/** Flips one of the phone's own settings: camera, photos, ar or airplane. */
export function setSwitch(page, name, isOn) {
  return page.evaluate(
    ([key, value]) => {
      localStorage.setItem(key, value);
      dispatchEvent(new Event('storage'));
    },
    [`switch:${name}`, String(isOn)],
  );
}
