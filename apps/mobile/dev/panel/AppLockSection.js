import { useStore } from '../../src/hooks/useStore';
import { PanelButton, PanelSection } from './PanelParts';

export function AppLockSection({ services, controls: { fakeLock }, onClose }) {
  const { platform } = useStore(fakeLock.state);
  const otherPlatform = platform === 'ios' ? 'android' : 'ios';
  if (services.appLock !== fakeLock.appLock) return null;

  function openLauncher() {
    fakeLock.openLauncher();
    onClose();
  }

  return (
    <PanelSection title="App Lock" status={`Simulating ${platform}`}>
      <PanelButton label="Open the launcher" onPress={openLauncher} />
      <PanelButton label="Revoke permissions" onPress={fakeLock.revokePermissions} />
      <PanelButton
        label={`Simulate ${otherPlatform}`}
        onPress={() => fakeLock.setPlatform(otherPlatform)}
      />
    </PanelSection>
  );
}
