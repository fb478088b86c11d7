import { ApiError } from './errors';

/** @typedef {import('./schema').components['schemas']} Schemas */

export const GROUP_NAME_MAX_LENGTH = 40;

/** @returns {Promise<Schemas['GroupSummary'][]>} */
export async function fetchGroups(client) {
  return (await client.get('/groups')).data.groups;
}

/** @returns {Promise<Schemas['Group'] | null>} Null if the user is not, or no longer, a member. */
export async function fetchGroup(client, groupId) {
  try {
    return (await client.get(`/groups/${groupId}`)).data;
  } catch (error) {
    if (error instanceof ApiError && error.code === 'not_found') return null;
    throw error;
  }
}

/** @returns {Promise<Schemas['GroupPreview']>} */
export async function fetchGroupPreview(client, inviteCode) {
  return (await client.post('/groups/preview', { inviteCode })).data;
}

/** @returns {Promise<Schemas['Group']>} */
export async function createGroup(client, name) {
  return (await client.post('/groups', { name })).data;
}

/** @returns {Promise<Schemas['Group']>} */
export async function joinGroup(client, inviteCode) {
  return (await client.post('/groups/join', { inviteCode })).data;
}

/** @returns {Promise<Schemas['Group']>} */
export async function renameGroup(client, groupId, name) {
  return (await client.patch(`/groups/${groupId}`, { name })).data;
}

export async function rotateInviteCode(client, groupId) {
  await client.post(`/groups/${groupId}/invite-code`);
}

export async function setGroupMuted(client, groupId, isMuted) {
  await client.put(`/groups/${groupId}/mute`, { isMuted });
}

/** @returns {Promise<Schemas['GroupNudgeResult']>} */
export async function nudgeGroup(client, groupId) {
  return (await client.post(`/groups/${groupId}/nudges`)).data;
}

export async function removeMember(client, groupId, userId) {
  await client.delete(`/groups/${groupId}/members/${userId}`);
}

export async function transferGroup(client, groupId, userId) {
  await client.put(`/groups/${groupId}/owner`, { userId });
}

export async function leaveGroup(client, groupId) {
  await client.post(`/groups/${groupId}/leave`);
}

export async function deleteGroup(client, groupId) {
  await client.delete(`/groups/${groupId}`);
}
