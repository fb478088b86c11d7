import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button, ScreenBackground, TitleHeader } from '../../components/common';
import { AddCountButton } from '../../components/home/AddCountButton';
import { Counter } from '../../components/home/Counter';
import { CounterStatus } from '../../components/home/CounterStatus';
import { CurrentPhrase } from '../../components/home/CurrentPhrase';
import { DayHeading } from '../../components/home/DayHeading';
import { HomeNotices } from '../../components/home/HomeNotices';
import { StreakChips } from '../../components/home/StreakChips';
import { TapSurface } from '../../components/home/TapSurface';
import { UndoButton } from '../../components/home/UndoButton';
import { WeekStrip } from '../../components/home/WeekStrip';
import { useCountTap } from '../../hooks/useCountTap';
import { spacing } from '../../styles';

export function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const countTap = useCountTap();
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  // Home scrolls only when large text or a long phrase leaves no other way to fit.
  const isOverflowing = contentHeight > viewportHeight + 1;

  return (
    <ScreenBackground>
      <TitleHeader title={t('common.appName')} titleColor="accent">
        <StreakChips />
        <AddCountButton />
      </TitleHeader>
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
        <View style={styles.actions}>
          <UndoButton />
          <CounterStatus />
          <Button
            isCompact
            variant="card"
            icon="moon-outline"
            label={t('focus.open')}
            onPress={() => navigation.navigate('Focus')}
          />
        </View>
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
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
});
