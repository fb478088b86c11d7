import { useStore } from '../../src/hooks/useStore';
import { PanelButton, PanelSection } from './PanelParts';

const HOUR_MS = 3_600_000;
const STEPS = { '+1 hour': HOUR_MS, '+1 day': 24 * HOUR_MS, '+7 days': 7 * 24 * HOUR_MS };

export function ClockSection({ services: { clock }, controls: { simulator } }) {
  useStore(simulator.settings);
  return (
    <PanelSection title="Phone and server clock" status={new Date(clock.now()).toString()}>
      {Object.entries(STEPS).map(([label, stepMs]) => (
        <PanelButton
          key={label}
          label={label}
          onPress={() => simulator.setClocks(clock.now() + stepMs)}
        />
      ))}
      <PanelButton label="Real time" onPress={() => simulator.setClocks(Date.now())} />
    </PanelSection>
  );
}
