import { button, field, heading, tap, type } from '../support/screen';
import { expect, test } from '../support/test';

test('Duplicate sample', async ({ page }) => {
  await tap(page, 'Duplicate Isolate a gate valve');
  await expect(heading(page, 'Isolate a gate valve (copy)')).toBeVisible();
  await tap(page, /^1 .* stages$/, /^1 .* triggers?$/, /^Stage settings/);
  const originalTitle = await field(page, 'Title').inputValue();
  await type(page, 'Title', 'Our own valve');
  await tap(page, 'Back');
  await expect(button(page, /^1 Our own valve/)).toBeVisible();

  await tap(page, 'Back', 'Back');
  await expect(button(page, /^Isolate a gate valve \(copy\)/)).toBeVisible();
  await tap(page, /^Isolate a gate valve \d/);
  await expect(heading(page, originalTitle)).toBeVisible();
});
