import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../context/ThemeContext';

const START = { x: 0, y: 0 };
const END = { x: 1, y: 1 };

/** Fills its parent with the accent gradient. Content on it takes the `onAccent` colour. */
export function AccentFill({ borderRadius }) {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.accentStart, colors.accentEnd]}
      start={START}
      end={END}
      style={[StyleSheet.absoluteFill, { borderRadius }]}
    />
  );
}
