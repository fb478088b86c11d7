import { createStoredRecord } from './createStoredRecord';

/** `settledTimeZone` is the device's zone when it last matched the profile's, or was declined. */
export function createTimeZoneOfferRecord(services, userStorage) {
  const defaults = { settledTimeZone: null };
  return createStoredRecord({ ...services, storage: userStorage }, 'timeZoneOffer', defaults);
}
