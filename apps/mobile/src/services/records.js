const FORMAT_VERSION = 1;

/** A storage call failed. The message names no key, because keys contain the user id. */
export class StorageError extends Error {
  name = 'StorageError';
}

export const getUserKey = (userId, name) => `sahar:user:${userId}:${name}`;

/** Keys with this prefix hold unsent taps, and outlive a sign-out. */
export const getQueueKey = (userId, name) => getUserKey(userId, `queue:${name}`);

async function callStorage(storage, method, ...args) {
  try {
    return await storage[method](...args);
  } catch (cause) {
    throw new StorageError(`storage.${method} failed`, { cause });
  }
}

function parseRecord(text, isValid) {
  try {
    const { version, ...record } = JSON.parse(text);
    return version === FORMAT_VERSION && isValid(record) ? record : null;
  } catch {
    return null;
  }
}

export function writeRecord({ storage }, key, record) {
  const text = JSON.stringify({ version: FORMAT_VERSION, ...record });
  return callStorage(storage, 'setItem', key, text);
}

/**
 * Returns the record at `key`, or null if there is none. A value that is malformed, fails
 * `isValid` or has another version is moved to `<key>:unreadable:<uuid>` and reported.
 * @throws {StorageError} The value is then unknown, and must not be overwritten.
 */
export async function readRecord({ storage, createUuid, crashReports }, key, isValid) {
  const text = await callStorage(storage, 'getItem', key);
  if (text === null) return null;
  const record = parseRecord(text, isValid);
  if (record === null) {
    await callStorage(storage, 'setItem', `${key}:unreadable:${createUuid()}`, text);
    await callStorage(storage, 'removeItem', key);
    const error = new StorageError(`stored record is not valid for version ${FORMAT_VERSION}`);
    crashReports.recordError(error, 'storage.unreadable');
  }
  return record;
}

/** Removes the keys of `userId`, except the tap queue when `keepQueue` is true. */
export async function eraseUserRecords({ storage }, userId, { keepQueue }) {
  const keys = (await callStorage(storage, 'getAllKeys'))
    .filter((key) => key.startsWith(getUserKey(userId, '')))
    .filter((key) => !(keepQueue && key.startsWith(getQueueKey(userId, ''))));
  if (keys.length > 0) await callStorage(storage, 'multiRemove', keys);
}
