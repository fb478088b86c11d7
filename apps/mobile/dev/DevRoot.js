import { useEffect, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { App } from '../src/App';
import { useStore } from '../src/hooks/useStore';
import { FakeSystemScreens } from './appLock/FakeSystemScreens';
import { devConfig } from './devConfig';
import { fakeLayoutDirection } from './fakeLayoutDirection';
import { DevPanel } from './panel/DevPanel';
import { PreviewFrame } from './preview/PreviewFrame';

function PhoneFrame({ direction, children }) {
  return <View style={[styles.fill, direction === 'rtl' && { direction }]}>{children}</View>;
}

const Frame = Platform.OS === 'web' ? PreviewFrame : PhoneFrame;

export function DevRoot({ services, controls }) {
  const [isLoaded, setIsLoaded] = useState(false);
  const { direction } = useStore(fakeLayoutDirection);

  useEffect(() => {
    controls.load().then(() => setIsLoaded(true));
  }, [controls]);

  if (!isLoaded) return null;
  return (
    <View style={styles.fill}>
      <Frame direction={direction}>
        <App services={services} />
        <FakeSystemScreens services={services} fakeLock={controls.fakeLock} />
      </Frame>
      {devConfig.isPanelVisible && <DevPanel services={services} controls={controls} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
