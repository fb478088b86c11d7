import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ScreenBackground } from '../../components/common';
import { Counter } from '../../components/home/Counter';
import { CounterActions } from '../../components/home/CounterActions';
import { CurrentPhrase } from '../../components/home/CurrentPhrase';
import { DayHeading } from '../../components/home/DayHeading';
import { HomeHeader } from '../../components/home/HomeHeader';
import { HomeNotices } from '../../components/home/HomeNotices';
import { TapSurface } from '../../components/home/TapSurface';
import { WeekStrip } from '../../components/home/WeekStrip';
import { useCountTap } from '../../hooks/useCountTap';
import { spacing } from '../../styles';

export function HomeScreen({ navigation }) {
  const countTap = useCountTap();
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  // Home scrolls only when large text or a long phrase leaves no other way to fit.
  const isOverflowing = contentHeight > viewportHeight + 1;

  return (
    <ScreenBackground>
      <HomeHeader />
      <ScrollView
        scrollEnabled={isOverflowing}
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
        onContentSizeChange={(width, height) => setContentHeight(height)}
        contentContainerStyle={styles.content}
      >
        <TapSurface onTap={countTap} countsOnRelease={isOverflowing} style={styles.tapSurface}>
          <DayHeading />
          <CurrentPhrase />
          <View style={styles.counter}>
            <Counter />
          </View>
        </TapSurface>
        <CounterActions onOpenFocus={() => navigation.navigate('Focus')} />
        <HomeNotices>
          <WeekStrip />
        </HomeNotices>
      </ScrollView>
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
  },
  tapSurface: { flexGrow: 1, marginHorizontal: -spacing.md, paddingHorizontal: spacing.md },
  counter: { flexGrow: 1, paddingTop: spacing.sm },
});
