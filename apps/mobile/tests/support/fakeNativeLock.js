const EMPTY_SELECTION = { count: 0, apps: [] };

/** A mock of the App Lock adapter. A test sets `permissions` and `selection` to change its answers. */
export function createFakeNativeLock({
  permissions = [{ name: 'screenTime', isGranted: false }],
  selection = EMPTY_SELECTION,
} = {}) {
  const appLock = {
    permissions,
    selection,
    configuration: null,
    getPermissions: jest.fn(async () => appLock.permissions),
    requestPermission: jest.fn(async () => {}),
    pickApps: jest.fn(async () => 'cancelled'),
    getSelection: async () => appLock.selection,
    removeApp: jest.fn(async () => {}),
    configure: jest.fn(async (configuration) => {
      appLock.configuration = configuration;
    }),
    isShielding: async () =>
      Boolean(appLock.configuration?.isEnabled) && appLock.configuration.lockedFrom === 0,
    reset: jest.fn(async () => {
      appLock.configuration = null;
    }),
  };
  return appLock;
}
