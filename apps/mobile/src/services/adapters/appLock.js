import { requireNativeModule } from 'expo';

export const APP_LOCK_MODULE_NAME = 'AppLock';

/**
 * iOS has `screenTime`. Android has `usageAccess` and `overlay`. The lock needs all of them.
 * @typedef {'screenTime' | 'usageAccess' | 'overlay'} PermissionName
 *
 * @typedef {object} Selection
 * @property {number} count Selected apps. On iOS each category and website also counts as one.
 * @property {{id: string, label: string}[]} apps Empty on iOS, where the selection is opaque.
 *
 * `tooManyApps` (iOS, more than 50 of a kind) and `protectedApp` (Android, an app that is never
 * blocked) leave the stored selection unchanged.
 * @typedef {'picked' | 'cancelled' | 'tooManyApps' | 'protectedApp'} PickResult
 *
 * @typedef {object} PickerTexts
 * @property {string} title
 * @property {string} cancelButton iOS only.
 * @property {string} doneButton iOS only.
 *
 * @typedef {object} LockTexts
 * @property {string} shieldTitle
 * @property {string} shieldMessage
 * @property {string} closeButton
 * @property {string} openButton Android only; the iOS shield has just the close button.
 * @property {string} notificationTitle Android only; also names the notification channel.
 * @property {string} notificationMessage Android only; shown for as long as the lock is enabled.
 *
 * Native code shields while `isEnabled && lockedFrom <= now && now < premiumExpiresAt`.
 * @typedef {object} LockConfiguration
 * @property {boolean} isEnabled
 * @property {number} lockedFrom Epoch milliseconds: 0 while today is pending, the end of today
 *   once it is completed.
 * @property {number} premiumExpiresAt Epoch milliseconds; 0 without an entitlement.
 * @property {LockTexts} texts
 *
 * @typedef {object} AppLock
 * @property {() => Promise<{name: PermissionName, isGranted: boolean}[]>} getPermissions
 *   In the order in which to request them. Neither platform reports a revocation, so call this
 *   on every foreground.
 * @property {(name: PermissionName) => Promise<void>} requestPermission iOS resolves when the
 *   system prompt closes, also after a refusal. Android resolves once Settings has opened.
 * @property {(texts: PickerTexts) => Promise<PickResult>} pickApps Opens the system picker. iOS
 *   edits the whole selection; Android adds one app.
 * @property {() => Promise<Selection>} getSelection
 * @property {(id: string) => Promise<void>} removeApp Takes an id from `Selection.apps`.
 * @property {(configuration: LockConfiguration) => Promise<void>} configure Idempotent. Call it on
 *   every foreground and whenever a value changes.
 * @property {() => Promise<boolean>} isShielding
 * @property {() => Promise<void>} reset Unlocks, and erases the selection and the configuration.
 */

/** @returns {AppLock} */
export function createAppLock() {
  const nativeModule = requireNativeModule(APP_LOCK_MODULE_NAME);
  return {
    getPermissions: () => nativeModule.getPermissions(),
    requestPermission: (name) => nativeModule.requestPermission(name),
    pickApps: (texts) => nativeModule.pickApps(texts),
    getSelection: () => nativeModule.getSelection(),
    removeApp: (id) => nativeModule.removeApp(id),
    configure: ({ isEnabled, lockedFrom, premiumExpiresAt, texts }) =>
      nativeModule.configure(isEnabled, lockedFrom, premiumExpiresAt, texts),
    isShielding: () => nativeModule.isShielding(),
    reset: () => nativeModule.reset(),
  };
}
