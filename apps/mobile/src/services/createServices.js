import { unlockOnSignOut } from './appLock/unlockOnSignOut';
import { createAuth } from './auth/createAuth';
import { createInvites } from './createInvites';
import { createPreferences } from './createPreferences';
import { eraseCopiesOnSignOut } from './eraseCopiesOnSignOut';
import { createReminderScheduler } from './reminders/createReminderScheduler';

/**
 * Builds the object that `App` takes: the entry point's adapters, plus the services that live as
 * long as the app. docs/architecture.md lists the adapters.
 */
export function createServices(adapters) {
  const auth = createAuth(adapters);
  const services = {
    ...adapters,
    auth,
    invites: createInvites(adapters),
    reminderScheduler: createReminderScheduler({ ...adapters, auth }),
    preferences: createPreferences(adapters),
  };
  unlockOnSignOut(services);
  eraseCopiesOnSignOut(services);
  return services;
}
