import { LANGUAGES } from '@shoe-repair/domain/language';
import { describe, expect, test } from 'vitest';

/** The categories that a count below one million can select, plus the mandatory `other`. */
const PLURAL_CATEGORIES = {
  tr: ['one', 'other'],
  de: ['one', 'other'],
  fr: ['one', 'other'],
  es: ['one', 'other'],
  ar: ['zero', 'one', 'two', 'few', 'many', 'other'],
  ru: ['one', 'few', 'many', 'other'],
  ja: ['other'],
  ko: ['other'],
  zh: ['other'],
};

const TARGET_LANGUAGES = LANGUAGES.filter((language) => language !== 'en');
const CATALOGS = ['mobile', 'server'].flatMap((appName) =>
  TARGET_LANGUAGES.map((language) => [appName, language]),
);

/** Returns each compiled message of a catalog together with its English source. */
async function loadMessages(appName, language) {
  const { messages: sources } = await import(`../../apps/${appName}/src/locales/en.ts`);
  const { messages } = await import(`../../apps/${appName}/src/locales/${language}.ts`);
  return Object.entries(sources).map(([id, source]) => ({ source, translation: messages[id] }));
}

/** A compiled message is an array of strings and `[name, type?, tokensByCategory?]` placeholders. */
function listPlaceholders(tokens) {
  return tokens
    .filter(Array.isArray)
    .flatMap(([name, type, tokensByCategory = {}]) => [
      { name, type, tokensByCategory },
      ...Object.values(tokensByCategory).flatMap(listPlaceholders),
    ]);
}

/** Includes component tags such as `<0>`. */
function getPlaceholderNames(tokens) {
  const names = listPlaceholders(tokens).map(({ name }) => name);
  const tags = JSON.stringify(tokens).match(/<\/?\d+\/?>/g) ?? [];
  return new Set([...names, ...tags]);
}

function printsCount(tokens) {
  return listPlaceholders(tokens).some(({ tokensByCategory }) =>
    tokensByCategory.other?.includes('#'),
  );
}

function listMissingCategories(tokens, language) {
  return listPlaceholders(tokens)
    .filter(({ type }) => type === 'plural')
    .flatMap(({ tokensByCategory }) =>
      PLURAL_CATEGORIES[language].filter((category) => !(category in tokensByCategory)),
    );
}

describe.each(CATALOGS)('the %s catalog in %s', (appName, language) => {
  test('keeps the placeholders of every source message', async () => {
    const messages = await loadMessages(appName, language);

    const invalidMessages = messages.filter(
      ({ source, translation }) =>
        getPlaceholderNames(source).symmetricDifference(getPlaceholderNames(translation)).size > 0,
    );

    expect(invalidMessages).toEqual([]);
  });

  test('prints the count wherever the source message does', async () => {
    const messages = await loadMessages(appName, language);

    const invalidMessages = messages.filter(
      ({ source, translation }) => printsCount(source) && !printsCount(translation),
    );

    expect(invalidMessages).toEqual([]);
  });

  test("has the language's categories in every plural", async () => {
    const messages = await loadMessages(appName, language);

    const invalidMessages = messages.filter(
      ({ translation }) => listMissingCategories(translation, language).length > 0,
    );

    expect(invalidMessages).toEqual([]);
  });
});
