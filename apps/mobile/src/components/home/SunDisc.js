import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';

function FullSun() {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
      <Defs>
        <RadialGradient id="fullSun" cx="50" cy="30" r="70" gradientUnits="userSpaceOnUse">
          <Stop offset="0" stopColor={colors.sunHighlight} />
          <Stop offset="1" stopColor={colors.accentEnd} />
        </RadialGradient>
      </Defs>
      <Circle cx="50" cy="50" r="50" fill="url(#fullSun)" />
    </Svg>
  );
}

/** The disc inside the ring. It warms from its lower edge, and is a full sun at `progress` 1. */
export function SunDisc({ size, progress }) {
  const { colors } = useTheme();
  const discStyle = { width: size, height: size, borderRadius: size / 2 };
  // The warmth is one fixed gradient that slides up.
  const warmthStyle = { transform: [{ translateY: size * 0.8 * (1 - progress) }] };

  return (
    <View style={[styles.disc, discStyle, { backgroundColor: colors.card }]}>
      {progress >= 1 ? (
        <FullSun />
      ) : (
        <View style={[StyleSheet.absoluteFill, warmthStyle]}>
          <LinearGradient
            colors={[colors.card, colors.sunWarmth]}
            style={StyleSheet.absoluteFill}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { overflow: 'hidden' },
});
