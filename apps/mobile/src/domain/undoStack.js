/**
 * The entries made on this device on one date, run-length encoded so that any number of single
 * taps takes constant space.
 * @typedef {{date: string | null, runs: [amount: number, length: number][]}} UndoStack
 */

// The stack is part of the record that every tap writes, which must stay under 1 KB.
const MAX_RUN_COUNT = 40;

/** @type {UndoStack} */
export const EMPTY_UNDO_STACK = { date: null, runs: [] };

/** Returns the amount of the last entry made on `date`, or 0. */
export function getUndoAmount(stack, date) {
  return stack.date === date ? (stack.runs.at(-1)?.[0] ?? 0) : 0;
}

export function pushEntry(stack, date, amount) {
  const runs = stack.date === date ? stack.runs : [];
  if (getUndoAmount(stack, date) === amount) {
    return { date, runs: [...runs.slice(0, -1), [amount, runs.at(-1)[1] + 1]] };
  }
  return { date, runs: [...runs, [amount, 1]].slice(-MAX_RUN_COUNT) };
}

export function popEntry({ date, runs }) {
  const [amount, length] = runs.at(-1);
  const earlierRuns = runs.slice(0, -1);
  return { date, runs: length > 1 ? [...earlierRuns, [amount, length - 1]] : earlierRuns };
}
