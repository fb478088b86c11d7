import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../context/ThemeContext';

const GRADIENT_LOCATIONS = [0, 0.46];

/** The dawn gradient, with its children below the status bar. */
export function ScreenBackground({ children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={[colors.backgroundTop, colors.background]}
      locations={GRADIENT_LOCATIONS}
      style={[styles.background, { paddingTop: insets.top }]}
    >
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  background: { flex: 1 },
});
