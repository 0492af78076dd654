import { equals } from 'ramda';
import { argumentsAndCasesOf, extractMessages, messagesIn } from '../../scripts/extractMessages';
import { CATALOGUES } from '../../src/modules/format/catalogues';
import english from '../../src/modules/format/catalogues/en.json';

test('the catalogue holds exactly the messages of the code: if not, `npm run words`', () => {
  expect(extractMessages()).toEqual(english);
});

test.each([
  ["() => t('{runs} left', { run: 1 })", /arguments differ/],
  ["() => t('{count, plural, one {# run}}', { count: 1 })", /OTHER/],
  ['() => t(`${count} runs`)', /one literal/],
  ["const TITLE = t('Runs')", /module loads/],
])('%s is refused', (source, fault) => {
  expect(() => messagesIn('a.ts', source)).toThrow(fault);
});

describe.each(Object.keys(CATALOGUES).filter((language) => language !== 'en'))('in %s', (language) => {
  const catalogue = CATALOGUES[language]();

  test('each message has a translation, and there is no other', () => {
    expect(Object.keys(catalogue).filter((id) => catalogue[id].trim() !== '')).toEqual(english);
  });

  test('each translation has the arguments, cases and emphasis of its message', () => {
    const shapeOf = (message) => [argumentsAndCasesOf(message), message.includes('<b>')];
    expect(english.filter((id) => !equals(shapeOf(id), shapeOf(catalogue[id] ?? id)))).toEqual([]);
  });
});
