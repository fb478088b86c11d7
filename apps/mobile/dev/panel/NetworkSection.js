import { useStore } from '../../src/hooks/useStore';
import { PanelButton, PanelSection } from './PanelParts';

export function NetworkSection({ controls: { simulator } }) {
  const { isOffline } = useStore(simulator.settings);
  return (
    <PanelSection title="Network">
      <PanelButton
        label={isOffline ? 'Go online' : 'Go offline'}
        onPress={() => simulator.setOffline(!isOffline)}
      />
    </PanelSection>
  );
}
