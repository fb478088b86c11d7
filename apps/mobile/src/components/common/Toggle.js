import { Switch } from 'react-native';

import { useTheme } from '../../context/ThemeContext';

/** The platform's switch in Sahar's colours. `label` is what a screen reader speaks. */
export function Toggle({ label, ...switchProps }) {
  const { colors } = useTheme();
  return (
    <Switch
      // Unlike View, Switch does not translate aria-label for the native side.
      accessibilityLabel={label}
      hitSlop={10}
      trackColor={{ false: colors.outline, true: colors.switchOn }}
      thumbColor={colors.switchThumb}
      activeThumbColor={colors.switchThumb}
      {...switchProps}
    />
  );
}
