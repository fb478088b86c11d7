import { parseInviteLink } from '../domain/invites';
import { createStoredRecord } from './createStoredRecord';

/**
 * Holds the last invite link that opened the app until the user has answered it. It is stored,
 * because sign-in sends the user to their mail, and the system may end the app meanwhile.
 */
export function createInvites(services) {
  const record = createStoredRecord(services, 'sahar:invite', { invite: null });

  return {
    getState: record.getState,
    subscribe: record.subscribe,
    clear: () => record.update({ invite: null }),
    /** Returns a function that stops listening for links. */
    start() {
      const loading = record.load();
      return services.links.subscribe(async (url) => {
        const invite = parseInviteLink(url);
        await loading;
        if (invite) await record.update({ invite });
      });
    },
  };
}
