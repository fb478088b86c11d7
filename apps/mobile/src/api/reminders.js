import { ServerError } from './errors';

/** @typedef {import('../domain/reminders').ReminderSettings} ReminderSettings */

/** @returns {Promise<ReminderSettings>} */
export async function fetchReminders(client, userId) {
  const { reminders, skipIfDone } = (await client.get('/reminders', { userId })).data;
  if (!Array.isArray(reminders)) throw new ServerError('response lacks reminders');
  return { reminders, skipIfDone };
}

/** @param {ReminderSettings} settings */
export async function uploadReminders(client, userId, settings) {
  await client.put('/reminders', settings, { userId });
}
