import { LANGUAGES } from '@/constants/languages';
import { i18n } from '@/services/i18n';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function readMessages(language) {
  return new Map(flattenMessages(i18n.getResourceBundle(language, 'translation')));
}

function listPlaceholders(message) {
  return (message.match(/{{.*?}}/g) ?? []).sort();
}

const englishMessages = readMessages('en');

describe.each(LANGUAGES)('%s', (language) => {
  const messages = readMessages(language);

  test('has every English key, in each plural form of the language, and no other', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...englishMessages.keys()].flatMap((key) =>
      pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
    );
    expect([...messages.keys()].sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  test('has the English placeholders in every message', () => {
    for (const [key, message] of messages) {
      const englishMessage = englishMessages.get(key.replace(PLURAL_SUFFIX, '_other'));
      expect([key, ...listPlaceholders(message)]).toEqual([
        key,
        ...listPlaceholders(englishMessage),
      ]);
    }
  });

  test('has no empty message', () => {
    expect([...messages].filter(([, message]) => message.trim() === '')).toEqual([]);
  });
});

test.each(LANGUAGES.filter((language) => language !== 'en'))(
  '%s leaves no sentence in English',
  (language) => {
    const sentences = [...readMessages(language)].filter(
      ([, message]) => message.split(' ').length > 2,
    );
    expect(sentences.filter(([key, message]) => message === englishMessages.get(key))).toEqual([]);
  },
);
