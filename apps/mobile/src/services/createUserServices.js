import { createUserStorage } from './createUserStorage';
import { createJourney } from './journey/createJourney';

/** Builds the services that live from one user's sign-in to their sign-out. */
export function createUserServices(services, userId) {
  const { client } = services.auth;
  const storage = createUserStorage(services, userId);
  const journey = createJourney({ services, client, userId });

  return {
    userId,
    client,
    storage,
    journey,
    start: () => journey.start(),
    stop: () => journey.stop(),
  };
}
