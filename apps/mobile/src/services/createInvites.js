import { parseInviteLink } from '../domain/invites';
import { createStoredRecord } from './createStoredRecord';

const DEFAULT_RECORD = { invite: null, lastLaunchUrl: null };

/**
 * Holds the last invite link that opened the app until the user has answered it. It is stored,
 * because sign-in sends the user to their mail, and the system may end the app meanwhile.
 */
export function createInvites(services) {
  const { links, crashReports } = services;
  const record = createStoredRecord(services, 'sahar:invite', DEFAULT_RECORD);

  async function receiveUrl(url) {
    const invite = parseInviteLink(url);
    await record.load();
    if (invite) await record.update({ invite });
  }

  /** The system repeats the launch URL after a reload, and when Android restores the task. */
  async function receiveLaunchUrl() {
    const [url] = await Promise.all([links.getLaunchUrl(), record.load()]);
    if (url === record.getState().lastLaunchUrl) return;
    if (url) await receiveUrl(url);
    await record.update({ lastLaunchUrl: url });
  }

  return {
    getState: record.getState,
    subscribe: record.subscribe,
    clear: () => record.update({ invite: null }),
    /** Returns a function that stops listening for links. */
    start() {
      receiveLaunchUrl().catch((error) => crashReports.recordError(error, 'links.launchUrl'));
      return links.subscribe(receiveUrl);
    },
  };
}
