import { ApiError } from './errors';

const MAX_PHOTO_BYTES = 8 * 1024 * 1024;
const UPLOAD_TIMEOUT_MS = 60_000;

function toBinaryString(buffer) {
  return Array.from(new Uint8Array(buffer), (byte) => String.fromCharCode(byte)).join('');
}

/** An error body also arrives as bytes. The client needs it parsed, to refresh a rejected token. */
function parseErrorBody(body, headers, status) {
  if (status < 400) return body;
  try {
    return JSON.parse(toBinaryString(body));
  } catch {
    return body;
  }
}

/** Resolves with a data URI, because a request that Image sent could not refresh its token. */
export async function fetchGroupPhoto(client, groupId, photoVersion) {
  const response = await client.get(`/groups/${groupId}/photo`, {
    // Keeps the system's HTTP cache from answering with an earlier photo.
    params: { version: photoVersion },
    responseType: 'arraybuffer',
    transformResponse: parseErrorBody,
  });
  return `data:image/jpeg;base64,${btoa(toBinaryString(response.data))}`;
}

export async function uploadGroupPhoto(client, groupId, base64) {
  const binary = atob(base64);
  if (binary.length > MAX_PHOTO_BYTES) {
    const message = `photo has ${binary.length} bytes, expected at most ${MAX_PHOTO_BYTES}`;
    throw new ApiError({ status: 413, code: 'too_large', message });
  }
  const bytes = new Uint8Array(binary.length).map((_, index) => binary.charCodeAt(index));
  await client.put(`/groups/${groupId}/photo`, bytes.buffer, {
    headers: { 'Content-Type': 'application/octet-stream' },
    timeout: UPLOAD_TIMEOUT_MS,
  });
}

export async function deleteGroupPhoto(client, groupId) {
  await client.delete(`/groups/${groupId}/photo`);
}
