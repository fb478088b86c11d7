import { i18n } from '../../locales/i18n';
import { createStore } from '../createStore';
import { createStoredRecord } from '../createStoredRecord';
import { joinUnsubscribes, subscribeToForeground, subscribeToLanguageChange } from '../events';
import { createLockConfiguration, getLockedFrom, getLockExpiry } from './lockConfiguration';

const DEFAULT_SETTINGS = { isEnabled: false, wasRevoked: false, isSuspensionDismissed: false };

const INITIAL_STATE = {
  ...DEFAULT_SETTINGS,
  /** Null until native code has answered, like `selection`. */
  permissions: null,
  selection: null,
  isShielding: false,
  hasReadFailed: false,
};

/** Holds the user's App Lock settings, and keeps the native configuration equal to the journey. */
export function createLock({ services, storage, journey, userId }) {
  const { appLock, appState, auth, crashReports } = services;
  const settings = createStoredRecord({ ...services, storage }, 'appLock', DEFAULT_SETTINGS);
  const store = createStore(INITIAL_STATE);
  let unsubscribe = null;
  let appliedConfiguration = null;
  let latestReadId = 0;

  settings.subscribe(store.setState);

  const reportError = (error) => crashReports.recordError(error, 'appLock');

  async function applyConfiguration() {
    const journeyState = journey.getState();
    // A call after the sign-out would undo its reset. An unloaded journey would read as expired.
    const isSignedIn = auth.getState().userId === userId;
    if (!isSignedIn || !settings.getState() || journeyState.status !== 'ready') return;
    appliedConfiguration = createLockConfiguration(settings.getState().isEnabled, journeyState);
    await appLock.configure(appliedConfiguration);
    store.setState({ isShielding: await appLock.isShielding() });
    // A renewal resets the dismissal, so that the next expiry is reported too.
    if (getLockExpiry(journey.getState()) > 0 && settings.getState().isSuspensionDismissed) {
      await settings.update({ isSuspensionDismissed: false });
    }
  }

  const applyInBackground = () => applyConfiguration().catch(reportError);

  /** Runs on every tap, so it only compares numbers unless one of them changed. */
  function handleJourneyChange(journeyState) {
    const isApplied =
      getLockedFrom(journeyState) === appliedConfiguration?.lockedFrom &&
      getLockExpiry(journeyState) === appliedConfiguration?.premiumExpiresAt;
    if (!isApplied) applyInBackground();
  }

  async function updateSettings(changes) {
    await Promise.all([settings.update(changes), applyConfiguration()]);
  }

  async function readNativeState() {
    const readId = (latestReadId += 1);
    const permissions = await appLock.getPermissions();
    // iOS voids the selection when it finds a revocation, so the order of these calls matters.
    const selection = await appLock.getSelection();
    if (readId !== latestReadId) return;
    store.setState({ permissions, selection, hasReadFailed: false });
    if (settings.getState().isEnabled && permissions.some(({ isGranted }) => !isGranted)) {
      await updateSettings({ isEnabled: false, wasRevoked: true });
    }
  }

  function handleReadError(error) {
    store.setState({ hasReadFailed: true });
    reportError(error);
  }

  /** The two halves run in parallel, because a permission check can take seconds on iOS. */
  async function refreshLock() {
    await settings.load();
    await Promise.all([applyInBackground(), readNativeState().catch(handleReadError)]);
  }

  async function handleSelectionChange() {
    const selection = await appLock.getSelection();
    store.setState({ selection });
    await updateSettings({ isEnabled: settings.getState().isEnabled && selection.count > 0 });
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    refresh: refreshLock,

    async start() {
      unsubscribe = joinUnsubscribes(
        journey.subscribe(handleJourneyChange),
        subscribeToForeground(appState, refreshLock),
        subscribeToLanguageChange(i18n, applyInBackground),
      );
      await refreshLock();
    },

    stop() {
      unsubscribe?.();
    },

    /** @param {import('../adapters/appLock').PermissionName} name */
    async requestPermission(name) {
      await appLock.requestPermission(name);
      await readNativeState();
    },

    /** @returns {Promise<import('../adapters/appLock').PickResult>} */
    async pickApps() {
      const result = await appLock.pickApps({
        title: i18n.t('appLock.native.pickerTitle'),
        cancelButton: i18n.t('common.cancel'),
        doneButton: i18n.t('common.done'),
      });
      if (result === 'picked') await handleSelectionChange();
      return result;
    },

    async removeApp(id) {
      await appLock.removeApp(id);
      await handleSelectionChange();
    },

    /** Rejects if native code refuses the change, and then keeps the previous setting. */
    async setEnabled(isEnabled) {
      const previousSettings = settings.getState();
      try {
        await updateSettings({ isEnabled, wasRevoked: false });
      } catch (error) {
        await updateSettings(previousSettings).catch(reportError);
        throw error;
      }
    },

    dismissRevocation: () => settings.update({ wasRevoked: false }),
    dismissSuspension: () => settings.update({ isSuspensionDismissed: true }),
  };
}
