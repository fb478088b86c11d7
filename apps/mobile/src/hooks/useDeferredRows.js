import { useDeferredValue } from 'react';

const INITIAL_ROW_COUNT = 12;

/** Returns the first screenful of `rows` at mount and the rest after it, so a long list opens at once. */
export function useDeferredRows(rows) {
  return useDeferredValue(rows, rows.slice(0, INITIAL_ROW_COUNT));
}
