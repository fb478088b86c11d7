import { Platform } from 'react-native';

import { createStore } from '../../src/services/createStore';
import { createStoredRecord } from '../../src/services/createStoredRecord';

const MAX_IOS_TOKEN_COUNT = 50;
const PERMISSION_NAMES = { ios: ['screenTime'], android: ['usageAccess', 'overlay'] };
const UNLOCKED_STATE = { selectedIds: [], configuration: null };

export const INSTALLED_APPS = [
  { id: 'videos', label: 'Videos', icon: 'play' },
  { id: 'feed', label: 'Feed', icon: 'newspaper' },
  { id: 'chat', label: 'Chat', icon: 'chatbubbles' },
  { id: 'games', label: '60 games', icon: 'game-controller', tokenCount: 60 },
  { id: 'clock', label: 'Clock', icon: 'alarm', isProtected: true },
];

const findApps = (ids) => INSTALLED_APPS.filter(({ id }) => ids.includes(id));
const countTokens = (ids) => findApps(ids).reduce((sum, app) => sum + (app.tokenCount ?? 1), 0);

/**
 * A stand-in for the native module, as either platform. `systemScreen` holds what FakeSystemScreens
 * shows over the app: a permission request, the picker or the launcher.
 * @param {() => void} returnToForeground Called when the user comes back from the system's screens.
 */
export function createFakeAppLock(adapters, returnToForeground) {
  const state = createStoredRecord(adapters, 'saharDev:appLock', {
    ...UNLOCKED_STATE,
    platform: Platform.OS === 'android' ? 'android' : 'ios',
    grantedNames: [],
  });
  const systemScreen = createStore({ screen: null });
  const isIos = () => state.getState().platform === 'ios';

  /** Resolves with the value that the screen passes to `closeScreen`. */
  function showSystemScreen(screen) {
    return new Promise((resolve) => {
      function closeScreen(result) {
        systemScreen.setState({ screen: null });
        resolve(result);
      }
      systemScreen.setState({ screen: { ...screen, closeScreen } });
    });
  }

  function getPermissions() {
    const { platform, grantedNames } = state.getState();
    return PERMISSION_NAMES[platform].map((name) => ({
      name,
      isGranted: grantedNames.includes(name),
    }));
  }

  async function askForPermission(name) {
    if (!(await showSystemScreen({ type: 'permission', name }))) return;
    await state.update({ grantedNames: [...state.getState().grantedNames, name] });
  }

  async function pickApps(texts) {
    const { selectedIds } = state.getState();
    const ids = await showSystemScreen({ type: 'picker', texts, isMultiple: isIos(), selectedIds });
    if (!ids) return 'cancelled';
    if (isIos() && countTokens(ids) > MAX_IOS_TOKEN_COUNT) return 'tooManyApps';
    if (!isIos() && findApps(ids).some((app) => app.isProtected)) return 'protectedApp';
    await state.update({ selectedIds: isIos() ? ids : [...new Set([...selectedIds, ...ids])] });
    return 'picked';
  }

  function isShielded(appId) {
    const { configuration, selectedIds } = state.getState();
    const now = adapters.clock.now();
    return (
      Boolean(configuration?.isEnabled) &&
      configuration.lockedFrom <= now &&
      now < configuration.premiumExpiresAt &&
      selectedIds.includes(appId) &&
      getPermissions().every(({ isGranted }) => isGranted)
    );
  }

  async function revokePermissions() {
    await state.update({ grantedNames: [], ...(isIos() && { selectedIds: [] }) });
    returnToForeground();
  }

  return {
    /** @type {import('../../src/services/adapters/appLock').AppLock} */
    appLock: {
      getPermissions: async () => getPermissions(),
      async requestPermission(name) {
        if (isIos()) await askForPermission(name);
        else askForPermission(name).then(returnToForeground);
      },
      pickApps,
      async getSelection() {
        const apps = findApps(state.getState().selectedIds).map(({ id, label }) => ({ id, label }));
        return { count: apps.length, apps: isIos() ? [] : apps };
      },
      removeApp: (appId) =>
        state.update({ selectedIds: state.getState().selectedIds.filter((id) => id !== appId) }),
      configure: (configuration) => state.update({ configuration }),
      isShielding: async () => state.getState().selectedIds.some(isShielded),
      reset: () => state.update(UNLOCKED_STATE),
    },
    state,
    systemScreen,
    isShielded,
    revokePermissions,
    openLauncher() {
      showSystemScreen({ type: 'launcher' }).then(returnToForeground);
    },
    async setPlatform(platform) {
      await state.update({ platform, selectedIds: [] });
      await revokePermissions();
    },
  };
}
