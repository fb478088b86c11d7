import { createLock } from './appLock/createLock';
import { createSubscription } from './createSubscription';
import { createUserStorage } from './createUserStorage';
import { createJourney } from './journey/createJourney';

/** Builds the services that live from one user's sign-in to their sign-out. */
export function createUserServices(services, userId) {
  const { client } = services.auth;
  const storage = createUserStorage(services, userId);
  const journey = createJourney({ services, client, userId });
  const subscription = createSubscription({ services, client, storage, journey, userId });
  const lock = createLock({ services, storage, journey, userId });
  const runningServices = [journey, subscription, lock];

  return {
    userId,
    client,
    storage,
    journey,
    subscription,
    lock,
    start: () => Promise.all(runningServices.map((service) => service.start())),
    stop: () => Promise.all(runningServices.map((service) => service.stop())),
  };
}
