import { useState } from 'react';

import { Button, EmptyState, Intro, ListCard, ListRow } from '../../src/components/common';
import { useStore } from '../../src/hooks/useStore';
import { INSTALLED_APPS } from './fakeAppLock';

/** The phone's home screen. An app that it opens shows either itself or the shield. */
export function FakeLauncher({ fakeLock, closeScreen }) {
  const { configuration, platform } = useStore(fakeLock.state);
  const [openApp, setOpenApp] = useState(null);
  const closeApp = () => setOpenApp(null);

  if (openApp && fakeLock.isShielded(openApp.id)) {
    const { shieldTitle, shieldMessage, openButton, closeButton } = configuration.texts;
    return (
      <EmptyState title={shieldTitle} message={shieldMessage}>
        {platform === 'android' && <Button label={openButton} onPress={closeScreen} />}
        <Button variant="tint" label={closeButton} onPress={closeApp} />
      </EmptyState>
    );
  }
  if (openApp) {
    return (
      <EmptyState icon={openApp.icon} title={`${openApp.label} is open`} message="No shield.">
        <Button variant="tint" label="Back to the launcher" onPress={closeApp} />
      </EmptyState>
    );
  }
  return (
    <>
      <Intro title="Launcher" message="Open an app to see whether it is shielded." />
      <ListCard>
        <ListRow icon="sunny" title="Sahar" onPress={closeScreen} />
        {INSTALLED_APPS.map((app) => (
          <ListRow key={app.id} icon={app.icon} title={app.label} onPress={() => setOpenApp(app)} />
        ))}
      </ListCard>
    </>
  );
}
