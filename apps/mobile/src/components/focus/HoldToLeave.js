import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { focusColors, motion, radii, sizes, spacing } from '../../styles';
import { FocusText } from './FocusText';

const HOLD_DURATION_MS = 1200;
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

/** Calls `onLeave` after a long hold, or at once when a screen reader activates it. */
export function HoldToLeave({ onLeave }) {
  const { t } = useTranslation();
  const [isHeld, setIsHeld] = useState(false);
  const isMotionReduced = useReducedMotion();
  const fillDurationMs = isHeld ? HOLD_DURATION_MS : motion.shortMs;
  const fillStyle = {
    transform: [{ scaleX: isHeld ? 1 : 0 }],
    transitionProperty: 'transform',
    transitionDuration: isMotionReduced ? 0 : fillDurationMs,
    transitionTimingFunction: 'linear',
  };

  return (
    <Pressable
      role="button"
      aria-label={t('focus.leave')}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={onLeave}
      onAccessibilityTap={onLeave}
      delayLongPress={HOLD_DURATION_MS}
      onLongPress={onLeave}
      onPressIn={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
      style={styles.button}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.fill, fillStyle]} />
      <FocusText variant="label" color="text" maxFontSizeMultiplier={1.4}>
        {t('focus.holdToLeave')}
      </FocusText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: focusColors.track,
    borderRadius: radii.round,
    overflow: 'hidden',
    userSelect: 'none',
  },
  fill: { backgroundColor: focusColors.track },
});
