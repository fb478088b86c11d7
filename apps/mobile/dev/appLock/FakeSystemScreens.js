import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button, EmptyState, Intro, ListCard, RadioRow } from '../../src/components/common';
import { ServicesContext } from '../../src/context/ServicesContext';
import { ThemeProvider, useTheme } from '../../src/context/ThemeContext';
import { useStore } from '../../src/hooks/useStore';
import { INSTALLED_APPS } from './fakeAppLock';
import { FakeLauncher } from './FakeLauncher';

function FakePermissionRequest({ name, closeScreen }) {
  return (
    <EmptyState icon="settings" title="System permission" message={`Sahar requests ${name}.`}>
      <Button label="Allow" onPress={() => closeScreen(true)} />
      <Button variant="tint" label="Don’t allow" onPress={() => closeScreen(false)} />
    </EmptyState>
  );
}

function FakePicker({ texts, isMultiple, selectedIds, closeScreen }) {
  const [ids, setIds] = useState(isMultiple ? selectedIds : []);
  const toggleId = (id) =>
    setIds(ids.includes(id) ? ids.filter((otherId) => otherId !== id) : [...ids, id]);

  return (
    <>
      <Intro title={texts.title} message="The system’s picker" />
      <ListCard>
        {INSTALLED_APPS.map(({ id, icon, label }) => (
          <RadioRow
            key={id}
            role="checkbox"
            icon={icon}
            title={label}
            isSelected={ids.includes(id)}
            onPress={() => (isMultiple ? toggleId(id) : closeScreen([id]))}
          />
        ))}
      </ListCard>
      {isMultiple && <Button label={texts.doneButton} onPress={() => closeScreen(ids)} />}
      <Button variant="tint" label={texts.cancelButton} onPress={() => closeScreen(null)} />
    </>
  );
}

const SCREENS = { permission: FakePermissionRequest, picker: FakePicker, launcher: FakeLauncher };

function Overlay({ children }) {
  const { colors } = useTheme();
  return (
    <ScrollView
      testID="system-screen"
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

/** Covers the app with the system screen that the App Lock stand-in asks for, if any. */
export function FakeSystemScreens({ services, fakeLock }) {
  const { screen } = useStore(fakeLock.systemScreen);
  if (!screen) return null;
  const Content = SCREENS[screen.type];

  return (
    <ServicesContext value={services}>
      <ThemeProvider>
        <Overlay>
          <Content {...screen} fakeLock={fakeLock} />
        </Overlay>
      </ThemeProvider>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 12, padding: 16, paddingVertical: 56 },
});
