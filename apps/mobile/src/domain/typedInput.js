export const DISPLAY_NAME_MAX_LENGTH = 30;
export const SIGN_IN_CODE_LENGTH = 6;

/** Replaces Arabic-Indic (U+0660..) and Persian (U+06F0..) digits with ASCII digits. */
export function toAsciiDigits(text) {
  return text.replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (digit) => digit.charCodeAt(0) % 16);
}

/** Extracts the sign-in code from typed or pasted text, which may be a whole sentence. */
export function parseSignInCode(text) {
  const compactText = toAsciiDigits(text).replace(/[\s-]/g, '');
  const code = compactText.match(/\d{6}/)?.[0] ?? compactText.replace(/\D/g, '');
  return code.slice(0, SIGN_IN_CODE_LENGTH);
}

/** Returns the length of the trimmed name in Unicode code points, as the server measures it. */
export function getNameLength(name) {
  return [...name.trim()].length;
}
