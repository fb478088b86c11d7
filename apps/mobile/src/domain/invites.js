import { toAsciiDigits } from './typedInput';

/** @typedef {{kind: 'friend' | 'group', code: string}} Invite */

export const INVITE_CODE_LENGTHS = { friend: 6, group: 8 };

const LINK_PATTERN = /\/invite\/(friend|group)\/([a-z0-9]+)/i;

function createInvite(kind, code) {
  return code.length === INVITE_CODE_LENGTHS[kind] ? { kind, code: code.toUpperCase() } : null;
}

/**
 * Finds an invite page's address or an app link anywhere in `text`.
 * @returns {Invite | null}
 */
export function parseInviteLink(text) {
  const match = text.match(LINK_PATTERN);
  return match && createInvite(match[1].toLowerCase(), match[2]);
}

/**
 * Parses a typed code of `kind`, or a pasted link, which may be of the other kind.
 * @returns {Invite | null}
 */
export function parseInviteInput(text, kind) {
  return (
    parseInviteLink(text) ?? createInvite(kind, toAsciiDigits(text).replace(/[^a-z0-9]/gi, ''))
  );
}

/** Splits an 8-character code into two halves for reading aloud. */
export function formatInviteCode(code) {
  return code.replace(/^(.{4})(.{4})$/, '$1 $2');
}
