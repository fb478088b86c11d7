import { getNameLength, parseSignInCode } from '../../../src/domain/typedInput';

test.each([
  ['spaces', ' 482 913 '],
  ['a dash', '482-913'],
  ['Arabic-Indic digits', '٤٨٢٩١٣'],
  ['Persian digits', '۴۸۲۹۱۳'],
  ['a sentence with another number', 'For 10 minutes, your code is 482913.'],
  ['a seventh digit', '4829137'],
])('parseSignInCode reads a code with %s', (description, text) => {
  expect(parseSignInCode(text)).toBe('482913');
});

test('parseSignInCode keeps an incomplete code', () => {
  expect(parseSignInCode('48a2')).toBe('482');
});

test('getNameLength counts the code points of the trimmed name', () => {
  expect(getNameLength('  نور 🌙 ')).toBe(5);
});
