import { addDays, getDaysBetween } from '../../domain/calendar';
import { RECENT_DAY_COUNT } from '../../domain/projection';
import { INITIAL_TOTALS, replayDays } from '../../domain/replay';
import { getUserKey, readRecord, StorageError, writeRecord } from '../records';

/** @typedef {import('../../domain/projection').Snapshot} Snapshot */

const CHUNK_DAY_COUNT = 128;
const EMPTY_HISTORY = { firstDayIndex: 0, checkpoint: INITIAL_TOTALS, days: [] };

/** Stored days are absent or unreadable. Only an upload with `sinceRevision: 0` replaces them. */
export class MissingHistoryError extends StorageError {
  name = 'MissingHistoryError';
}

const getHeadKey = (userId) => getUserKey(userId, 'journey');
const getChunkKey = (userId, chunkIndex) => getUserKey(userId, `history:${chunkIndex}`);

const isValidChunk = ({ days }) => days.length === CHUNK_DAY_COUNT && days.every(Array.isArray);

function isValidHead(head) {
  const { days, premiumPeriods, acknowledgedIds, calendar, checkpoint } = head;
  return (
    [days, premiumPeriods, acknowledgedIds, calendar.exemptDates, ...days].every(Array.isArray) &&
    [head.revision, head.serverNow, head.firstDayIndex, checkpoint.totalCount].every(
      Number.isInteger,
    ) &&
    Number.isInteger(getDaysBetween(head.startDate, head.today))
  );
}

/**
 * Reads the head record, whose size does not depend on the length of the history.
 * @returns {Promise<Snapshot | null>}
 */
export function loadSnapshot(services, userId) {
  return readRecord(services, getHeadKey(userId), isValidHead);
}

/**
 * Returns `snapshot` with the archived days prepended, so that it starts at `startDate`.
 * @param {Snapshot} snapshot
 * @returns {Promise<Snapshot>}
 */
export async function expandSnapshot(services, userId, snapshot) {
  const chunks = await Promise.all(
    Array.from({ length: snapshot.firstDayIndex / CHUNK_DAY_COUNT }, (_, chunkIndex) =>
      readRecord(services, getChunkKey(userId, chunkIndex), isValidChunk),
    ),
  );
  if (chunks.includes(null)) {
    throw new MissingHistoryError(`history chunk ${chunks.indexOf(null)} is missing`);
  }
  const days = [...chunks.flatMap((chunk) => chunk.days), ...snapshot.days];
  return { ...snapshot, ...EMPTY_HISTORY, days };
}

function mergeDays(base, journey) {
  const firstDate = addDays(journey.startDate, base.firstDayIndex);
  const changedDays = new Map(
    journey.days.map(({ date, count, goal, freezeLimit }) => [
      getDaysBetween(firstDate, date),
      [count, goal, freezeLimit],
    ]),
  );
  return Array.from({ length: getDaysBetween(firstDate, journey.today) + 1 }, (_, index) => {
    const day = changedDays.get(index) ?? base.days[index];
    if (!day) throw new MissingHistoryError(`day ${base.firstDayIndex + index + 1} is missing`);
    return day;
  });
}

function advanceCheckpoint(base, archivedDays, { startDate, calendar }) {
  const facts = archivedDays.map(([count, goal, freezeLimit], index) => {
    const isExempt = calendar.exemptDates.includes(addDays(startDate, base.firstDayIndex + index));
    return { count, goal, freezeLimit, isExempt, isToday: false };
  });
  return replayDays(facts, base.checkpoint).totals;
}

/**
 * Merges a server response into the stored journey. Older days are archived in chunks and the
 * head is written last, so a kill leaves either the previous head or the new one in force.
 *
 * @param {object} update
 * @param {object} update.journey The response; it must hold every day if `previous` is null.
 * @param {Snapshot | null} [update.previous]
 * @param {string[]} [update.acknowledgedIds]
 * @param {string[]} [update.pendingDates] Dates that local taps can change, which stay in the head.
 * @returns {Promise<Snapshot>}
 */
export async function saveSnapshot(
  services,
  userId,
  { journey, previous = null, acknowledgedIds = [], pendingDates = [] },
) {
  const getDayIndex = (date) => Math.max(getDaysBetween(journey.startDate, date), 0);
  const getChunkStart = (dayIndex) => dayIndex - (dayIndex % CHUNK_DAY_COUNT);
  const [oldestHeadDate] = [addDays(journey.today, -RECENT_DAY_COUNT), ...pendingDates].sort();
  const firstDayIndex = getChunkStart(getDayIndex(oldestHeadDate));
  const oldestChangedIndex = getDayIndex(journey.days[0]?.date ?? journey.today);

  let base = previous ?? EMPTY_HISTORY;
  if (Math.min(firstDayIndex, oldestChangedIndex) < base.firstDayIndex) {
    base = await expandSnapshot(services, userId, base);
  }
  const days = mergeDays(base, journey);
  const archivedDays = days.splice(0, firstDayIndex - base.firstDayIndex);
  for (let offset = 0; offset < archivedDays.length; offset += CHUNK_DAY_COUNT) {
    const key = getChunkKey(userId, (base.firstDayIndex + offset) / CHUNK_DAY_COUNT);
    await writeRecord(services, key, {
      days: archivedDays.slice(offset, offset + CHUNK_DAY_COUNT),
    });
  }

  const checkpoint = advanceCheckpoint(base, archivedDays, journey);
  const snapshot = { ...journey, firstDayIndex, checkpoint, days, acknowledgedIds };
  await writeRecord(services, getHeadKey(userId), snapshot);
  return snapshot;
}
