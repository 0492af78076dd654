import { extractMessages, messagesIn } from '../../scripts/extractMessages';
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
