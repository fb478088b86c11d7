/** @typedef {import('./schema').components['schemas']} Schemas */

export const REPORT_COMMENT_MAX_LENGTH = 500;

/** @returns {Promise<Schemas['BlockedUser'][]>} */
export async function fetchBlockedUsers(client) {
  return (await client.get('/blocks')).data.users;
}

export async function blockUser(client, userId) {
  await client.put(`/blocks/${userId}`);
}

export async function unblockUser(client, userId) {
  await client.delete(`/blocks/${userId}`);
}

/** @param {Schemas['Report']} report */
export async function sendReport(client, report) {
  await client.post('/reports', report);
}
