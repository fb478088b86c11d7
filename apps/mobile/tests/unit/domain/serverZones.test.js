import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';

import { getUtcOffsetMinutes } from '../../../src/domain/calendar';

// After a failure, run `npm run generate`: it rewrites the server's table from the app's data.
const TABLE_PATH = join(__dirname, '../../../../../services/api/internal/rules/zones.gen.txt');
const DATA_YEAR = parseInt(moment.tz.dataVersion, 10);
const RANGE_START = Date.UTC(DATA_YEAR - 1, 0);
const RANGE_END = Date.UTC(DATA_YEAR + 5, 0);

/** Returns, for each zone name, its `{start, offsetMinutes}` intervals, oldest first. */
function readServerZones() {
  const lines = readFileSync(TABLE_PATH, 'utf8').trim().split('\n');
  const entries = lines
    .filter((line) => !line.startsWith('#'))
    .flatMap((line) => {
      const [names, ...fields] = line.split(' ');
      const intervals = [];
      for (let index = 0; index < fields.length; index += 2) {
        const start = (fields[index - 1] ?? 0) * 1000;
        intervals.push({ start, offsetMinutes: fields[index] / 60 });
      }
      return names.split(',').map((name) => [name, intervals]);
    });
  return new Map(entries);
}

test('the server knows the same zones as the app', () => {
  expect([...readServerZones().keys()].sort()).toEqual(moment.tz.names());
});

test('the server and the app agree on the UTC offset at every transition of either', () => {
  const disagreeingZones = [...readServerZones()].filter(([name, intervals]) =>
    [RANGE_START, ...moment.tz.zone(name).untils, ...intervals.map(({ start }) => start)]
      .filter((instant) => instant >= RANGE_START && instant < RANGE_END)
      .some(
        (instant) =>
          intervals.findLast(({ start }) => start <= instant).offsetMinutes !==
          getUtcOffsetMinutes(name, instant),
      ),
  );

  expect(disagreeingZones.map(([name]) => name)).toEqual([]);
});
