import { button, heading, tap, type } from './support/screen';
import { expect, test } from './support/test';

test.use({ locale: 'de-AT' });

test("the app follows the phone's language until Settings chooses another", async ({
  page,
}) => {
  await expect(heading(page, 'Noch keine Kurse')).toBeVisible();
  await tap(page, 'Neuer Kurs');
  await type(page, 'Titel', 'Ventil');
  await tap(page, 'Speichern');
  await expect(heading(page, 'Ventil')).toBeVisible();
  await page.evaluate(() =>
    globalThis.device.database.batch([
      [
        "UPDATE courses SET updated_at = '2020-01-15T12:00:00Z' WHERE access = 'own'",
      ],
    ]),
  );

  await page.reload();
  await expect(
    button(page, /^Ventil 0 Lektionen · 15\. Jän\.? 2020$/),
  ).toBeVisible();
  await tap(page, 'Einstellungen', /^Sprache/, 'Español');
  await expect(heading(page, 'Ajustes')).toBeVisible();

  await page.reload();
  await expect(
    button(page, /^Ventil 0 lecciones · 15 ene\.? 2020$/),
  ).toBeVisible();
});
