/** @typedef {import('./schema').components['schemas']} Schemas */

export async function sendNudge(client, toUserId) {
  await client.post('/nudges', { toUserId });
}

/** @returns {Promise<Schemas['Nudge'][]>} */
export async function fetchUnseenNudges(client) {
  return (await client.get('/nudges/unseen')).data.nudges;
}

export async function markNudgesSeen(client, ids) {
  await client.post('/nudges/seen', { ids });
}

/** @param {{token: string, platform: 'ios' | 'android'}} pushToken */
export async function savePushToken(client, pushToken) {
  await client.put('/push-token', pushToken);
}
