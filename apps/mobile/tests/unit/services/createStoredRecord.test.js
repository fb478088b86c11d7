import { createStoredRecord } from '../../../src/services/createStoredRecord';
import { createFakeStorage } from '../../support/fakeStorage';

const DEFAULTS = { appearance: 'system', language: 'system' };
const STORED = { version: 1, appearance: 'system', language: 'ar' };

function setUpRecord({ failedReadCount = 0 } = {}) {
  const storage = createFakeStorage({ key: JSON.stringify(STORED) });
  const getItem = jest.spyOn(storage, 'getItem');
  for (let index = 0; index < failedReadCount; index += 1) {
    getItem.mockRejectedValueOnce(new Error('simulated read failure'));
  }
  const services = { storage, crashReports: { recordError: jest.fn() } };
  const getStored = () => JSON.parse(storage.entries.get('key'));
  return { record: createStoredRecord(services, 'key', DEFAULTS), getItem, getStored };
}

test('repeated loads read storage once', async () => {
  const { record, getItem } = setUpRecord();
  await Promise.all([record.load(), record.load()]);
  await record.load();
  expect(getItem).toHaveBeenCalledTimes(1);
});

test('a failed read gives the defaults', async () => {
  const { record } = setUpRecord({ failedReadCount: 1 });
  await record.load();
  expect(record.getState()).toEqual(DEFAULTS);
});

test('a load after a failed read gives the stored value', async () => {
  const { record } = setUpRecord({ failedReadCount: 1 });
  await record.load();
  await record.load();
  expect(record.getState().language).toBe('ar');
});

test('an update after a failed read keeps the other stored fields', async () => {
  const { record, getStored } = setUpRecord({ failedReadCount: 1 });
  await record.load();
  await record.update({ appearance: 'dark' });
  expect(getStored()).toEqual({ ...STORED, appearance: 'dark' });
});

test('an update stays in memory while storage is unreadable', async () => {
  const { record, getStored } = setUpRecord({ failedReadCount: 2 });
  await record.load();
  await record.update({ appearance: 'dark' });
  expect(record.getState().appearance).toBe('dark');
  expect(getStored()).toEqual(STORED);
});
