import { toAsciiDigits } from './typedInput';

export const MAX_ADDED_COUNT = 10_000;

// Digits, optionally grouped in threes by a comma, an Arabic separator or a space.
const WHOLE_NUMBER = /^(\d+|\d{1,3}([,\u066C\u060C\s]\d{3})+)$/;

/**
 * Parses a typed count.
 * @returns {{amount: number} | {problem: 'notWholeNumber'|'tooSmall'|'tooLarge'}}
 */
export function parseAddedCount(text) {
  const asciiText = toAsciiDigits(text).trim();
  if (!WHOLE_NUMBER.test(asciiText)) return { problem: 'notWholeNumber' };
  const amount = Number(asciiText.replace(/\D/g, ''));
  if (amount < 1) return { problem: 'tooSmall' };
  return amount > MAX_ADDED_COUNT ? { problem: 'tooLarge' } : { amount };
}
