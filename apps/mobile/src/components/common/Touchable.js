import { useState } from 'react';
import { Pressable } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { motion } from '../../styles';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** The base of every control: a Pressable that shows its pressed and disabled states. */
export function Touchable({ disabled, style, ...pressableProps }) {
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();
  const enabledOpacity = isPressed ? 0.8 : 1;
  const stateStyle = {
    opacity: disabled ? 0.45 : enabledOpacity,
    transform: [{ scale: isPressed && !isMotionReduced ? motion.pressScale : 1 }],
    transitionProperty: 'transform',
    transitionDuration: motion.shortMs,
  };

  return (
    <AnimatedPressable
      role="button"
      disabled={disabled}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[style, stateStyle]}
      {...pressableProps}
    />
  );
}
