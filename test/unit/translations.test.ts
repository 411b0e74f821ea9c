import { i18n, LANGUAGES } from '../../src/i18n';

function entriesOf(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : entriesOf(value, `${prefix}${key}.`),
  );
}

const textsOf = language =>
  entriesOf(i18n.getResourceBundle(language, 'translation'));
const placeholdersOf = language =>
  Object.fromEntries(
    textsOf(language).map(([key, text]) => [
      key,
      [...new Set(text.match(/{{.*?}}/g))].sort(),
    ]),
  );

describe.each(LANGUAGES)('%s', language => {
  test('has every key of English and no other, with the same placeholders', () => {
    expect(placeholdersOf(language)).toEqual(placeholdersOf('en'));
  });

  test('has no blank text', () => {
    expect(textsOf(language).filter(([, text]) => text.trim() === '')).toEqual(
      [],
    );
  });
});

test('counts take the plural of their language', () => {
  const lessons = lng =>
    [0, 1, 2].map(count => i18n.t('common.lessons', { count, lng }));
  expect(lessons('de')).toEqual(['0 Lektionen', '1 Lektion', '2 Lektionen']);
  expect(lessons('es')).toEqual(['0 lecciones', '1 lección', '2 lecciones']);
});

test("a user's text is never read as a placeholder or markup", () => {
  const title = '<b>{{title}}</b> $t(common.save) $&';
  expect(i18n.t('course.deleteQuestion', { title })).toBe(`Delete "${title}"?`);
});
