import { parseAddedCount } from '../../../src/domain/addedCount';

test.each([
  ['33', 33],
  [' 7 ', 7],
  ['007', 7],
  ['٣٣', 33],
  ['۱۰۰', 100],
  ['1,000', 1000],
  ['1 000', 1000],
  ['١٬٠٠٠', 1000],
  ['10000', 10_000],
])('parses %j as %i', (text, amount) => {
  expect(parseAddedCount(text)).toEqual({ amount });
});

test.each([
  ['', 'notWholeNumber'],
  ['-5', 'notWholeNumber'],
  ['1.5', 'notWholeNumber'],
  ['1,5', 'notWholeNumber'],
  ['1e3', 'notWholeNumber'],
  ['33 33', 'notWholeNumber'],
  ['0', 'tooSmall'],
  ['10001', 'tooLarge'],
  ['99999999999999999999999', 'tooLarge'],
])('rejects %j as %s', (text, problem) => {
  expect(parseAddedCount(text)).toEqual({ problem });
});
