import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { useJourney } from '../../hooks/useJourney';

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];
const claimTouch = () => true;

/**
 * An area that calls `onTap` once for each finger that lands on it, also while another finger is
 * still down, which a Pressable cannot do. Inside content that scrolls, set `countsOnRelease` so
 * that a scroll is not counted. To a screen reader it is one button that speaks count and goal.
 */
export function TapSurface({ onTap, countsOnRelease, style, children }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const count = useJourney((journey) => journey.count);
  const goal = useJourney((journey) => journey.goal);
  // This component renders on each tap, which is too often to translate.
  const goalText = useMemo(() => t('home.ofGoal', { goal }), [t, goal]);
  const hint = useMemo(() => t('home.counterHint'), [t]);
  // The release event fires only for the last finger, so touches are collected as they start.
  const pendingTouchCount = useRef(0);

  function countPendingTouches() {
    for (; pendingTouchCount.current > 0; pendingTouchCount.current -= 1) onTap();
  }

  function collectTouches({ nativeEvent }) {
    pendingTouchCount.current += nativeEvent.changedTouches.length;
    if (!countsOnRelease) countPendingTouches();
  }

  return (
    <View
      accessible
      role="button"
      testID="counter"
      aria-label={`${formatNumber(count)} ${goalText}`}
      accessibilityHint={hint}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={() => onTap()}
      onAccessibilityTap={() => onTap()}
      onStartShouldSetResponder={claimTouch}
      onResponderStart={collectTouches}
      onResponderRelease={countPendingTouches}
      onResponderTerminate={() => (pendingTouchCount.current = 0)}
      style={[styles.surface, style]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // With one touch target, simultaneous fingers arrive in one event rather than one per child.
  surface: { pointerEvents: 'box-only', userSelect: 'none' },
});
