import { createLock } from './appLock/createLock';
import { createPushRegistration } from './createPushRegistration';
import { createRealtime } from './createRealtime';
import { createStoredRecord } from './createStoredRecord';
import { createSubscription } from './createSubscription';
import { createUserStorage } from './createUserStorage';
import { createJourney } from './journey/createJourney';
import { createReminders } from './reminders/createReminders';

/** Builds the services that live from one user's sign-in to their sign-out. */
export function createUserServices(services, userId) {
  const { client } = services.auth;
  const storage = createUserStorage(services, userId);
  const journey = createJourney({ services, client, userId });
  const subscription = createSubscription({ services, client, storage, journey, userId });
  const lock = createLock({ services, storage, journey, userId });
  const seenMoments = createStoredRecord({ ...services, storage }, 'seenMoments', {});
  const reminders = createReminders({ services, client, userId, storage, journey });
  const realtime = createRealtime(services);
  const pushRegistration = createPushRegistration(services, client);
  const runningServices = [journey, reminders, subscription, lock, realtime, pushRegistration];

  return {
    userId,
    client,
    storage,
    journey,
    realtime,
    reminders,
    subscription,
    lock,
    seenMoments,
    start: () =>
      Promise.all([...runningServices.map((service) => service.start()), seenMoments.load()]),
    stop: () => Promise.all(runningServices.map((service) => service.stop())),
  };
}
