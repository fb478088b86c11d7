import { useEffect, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, Text } from 'react-native';

import { AppLockSection } from './AppLockSection';
import { ClockSection } from './ClockSection';
import { LoginSection } from './LoginSection';
import { NetworkSection } from './NetworkSection';
import { NotificationsSection } from './NotificationsSection';
import { PanelButton } from './PanelParts';
import { SocialSection } from './SocialSection';
import { StoreSection } from './StoreSection';

const SECTIONS = [
  LoginSection,
  ClockSection,
  NetworkSection,
  NotificationsSection,
  StoreSection,
  AppLockSection,
  SocialSection,
];

/** A tab at the screen's edge that opens the controls of the stand-ins. */
export function DevPanel({ services, controls }) {
  const [isOpen, setIsOpen] = useState(false);
  const closePanel = () => setIsOpen(false);

  useEffect(() => {
    // With the server down, the phone keeps its own clock.
    controls.simulator.adoptServerClock().catch(() => {});
  }, [controls]);

  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Open the dev panel"
        hitSlop={12}
        onPress={() => setIsOpen(true)}
        style={styles.tab}
      >
        <Text style={styles.tabText}>{'D\nE\nV'}</Text>
      </Pressable>
    );
  }
  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
      <PanelButton label="Close the dev panel" onPress={closePanel} />
      {SECTIONS.map((Section, index) => (
        <Section key={index} services={services} controls={controls} onClose={closePanel} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Narrow enough to stay inside the screens' gutter.
  tab: {
    position: 'absolute',
    end: 0,
    top: '12%',
    width: 15,
    paddingVertical: 6,
    backgroundColor: '#1C1C1ECC',
  },
  tabText: { color: '#FFFFFF', fontSize: 10, fontWeight: '700', textAlign: 'center' },
  panel: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    end: 0,
    width: '88%',
    maxWidth: 380,
    backgroundColor: '#1C1C1E',
  },
  content: { gap: 16, padding: 16, paddingVertical: 56 },
});
