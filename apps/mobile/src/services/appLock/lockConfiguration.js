import { i18n } from '../../locales/i18n';

const TEXT_NAMES = [
  'shieldTitle',
  'shieldMessage',
  'closeButton',
  'openButton',
  'notificationTitle',
  'notificationMessage',
];

/**
 * The lock's only Premium gate: the instant until which the user may use it, or 0. Screens and
 * native code both follow it, so an instant in the far future makes the lock free.
 */
export function getLockExpiry(journeyState) {
  return journeyState.premiumExpiresAt ?? 0;
}

/** Returns the instant from which apps are shielded. */
export function getLockedFrom({ isCompleted, dayEndsAt }) {
  return isCompleted ? dayEndsAt : 0;
}

/** @returns {import('../adapters/appLock').LockConfiguration} */
export function createLockConfiguration(isEnabled, journeyState) {
  return {
    isEnabled,
    lockedFrom: getLockedFrom(journeyState),
    premiumExpiresAt: getLockExpiry(journeyState),
    texts: Object.fromEntries(TEXT_NAMES.map((name) => [name, i18n.t(`appLock.native.${name}`)])),
  };
}
