import { unlockOnSignOut } from './appLock/unlockOnSignOut';
import { createAuth } from './auth/createAuth';
import { createPreferences } from './createPreferences';

/**
 * Builds the object that `App` takes: the entry point's adapters, plus the services that live as
 * long as the app. docs/architecture.md lists the adapters.
 */
export function createServices(adapters) {
  const services = {
    ...adapters,
    auth: createAuth(adapters),
    preferences: createPreferences(adapters),
  };
  unlockOnSignOut(services);
  return services;
}
