import { getPhase } from './goal';

const HEADER = ['date', 'journey_day', 'phase', 'goal', 'count', 'status'];

/**
 * Formats `days` as RFC 4180 CSV, in ASCII under any language. No field holds user-written text,
 * so none needs quoting.
 */
export function formatHistoryCsv(days) {
  const rows = days.map(({ date, journeyDay, goal, count, status }) => [
    date,
    journeyDay,
    getPhase(journeyDay),
    goal,
    count,
    status,
  ]);
  return [HEADER, ...rows].map((row) => `${row.join(',')}\r\n`).join('');
}
