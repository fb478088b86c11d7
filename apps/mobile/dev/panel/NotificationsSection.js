import { useEffect, useState } from 'react';

import { useStore } from '../../src/hooks/useStore';
import { PanelButton, PanelSection } from './PanelParts';

const PERMISSIONS = ['granted', 'denied', 'undetermined'];

function describeState({ permission, pending, delivered }) {
  const last = delivered.at(-1);
  return [
    `Permission ${permission}, ${pending.length} pending, ${delivered.length} delivered`,
    last && `Last: ${new Date(last.firesAt).toLocaleString()}, ${last.body}`,
  ]
    .filter(Boolean)
    .join('\n');
}

function StandInControls({ services: { notifications, reminderScheduler }, simulator, onClose }) {
  const schedulerState = useStore(reminderScheduler);
  const [status, setStatus] = useState('');

  useEffect(() => {
    notifications.getState().then((state) => setStatus(describeState(state)));
  }, [notifications, schedulerState]);

  return (
    <PanelSection title="Notifications" status={status}>
      {PERMISSIONS.map((permission) => (
        <PanelButton
          key={permission}
          label={`Permission: ${permission}`}
          onPress={async () => {
            await notifications.configure({ permission });
            simulator.returnToForeground();
            onClose();
          }}
        />
      ))}
      <PanelButton
        label="Tap a notification"
        onPress={() => {
          notifications.simulateTap();
          onClose();
        }}
      />
    </PanelSection>
  );
}

/** Shown in the preview only: a phone has its real notifications. */
export function NotificationsSection({ services, controls, onClose }) {
  if (!services.notifications.simulateTap) return null;
  return <StandInControls services={services} simulator={controls.simulator} onClose={onClose} />;
}
