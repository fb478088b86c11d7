import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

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
  const count = useJourney((journey) => journey.count);
  const goal = useJourney((journey) => journey.goal);

  function countTouches({ nativeEvent }) {
    nativeEvent.changedTouches.forEach(() => onTap());
  }

  return (
    <View
      accessible
      role="button"
      testID="counter"
      aria-label={t('home.counterLabel', { total: count, goal })}
      accessibilityHint={t('home.counterHint')}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={() => onTap()}
      onAccessibilityTap={() => onTap()}
      onStartShouldSetResponder={claimTouch}
      onResponderStart={countsOnRelease ? undefined : countTouches}
      onResponderRelease={countsOnRelease ? countTouches : undefined}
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
