import { ServerError } from './errors';

export const MAX_BATCHES_PER_UPLOAD = 500;
export const MAX_BATCH_DELTA = 100_000;

const isKnownResult = ({ status }) => ['applied', 'duplicate', 'deferred'].includes(status);

function parseJourney(journey) {
  if (!Array.isArray(journey?.days) || !Number.isInteger(journey.revision) || !journey.calendar) {
    throw new ServerError('response lacks journey.days, journey.revision or journey.calendar');
  }
  const { startDate, today, revision, calendar, days } = journey;
  return {
    startDate,
    today,
    revision,
    calendar,
    days,
    serverNow: Date.parse(journey.serverNow),
    premiumPeriods: journey.premiumPeriods.map(({ startsAt, endsAt }) => ({
      startsAt: Date.parse(startsAt),
      endsAt: Date.parse(endsAt),
    })),
  };
}

/** Creates the journey, or returns the existing one, with every day. */
export async function startJourney(client, { displayName, timeZone, language }) {
  const { data } = await client.post('/journey', { displayName, timeZone, language });
  return parseJourney(data);
}

/** Uploads `batches` only while `userId` is signed in, and returns the days changed since. */
export async function uploadBatches(client, { userId, batches, sinceRevision }) {
  const body = {
    batches: batches.map(({ id, date, delta }) => ({ id, date, delta })),
    sinceRevision,
  };
  const { data } = await client.post('/taps/batch', body, { userId });
  if (data.results?.length !== batches.length || !data.results.every(isKnownResult)) {
    throw new ServerError(`response lacks a result for each of ${batches.length} batches`);
  }
  return { journey: parseJourney(data.journey), results: data.results };
}
