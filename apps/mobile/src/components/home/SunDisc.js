import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';
import { useJourney } from '../../hooks/useJourney';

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

/** Slides its children up as the count rises, so that a tap changes only a transform. */
function RisingLayer({ distance, children }) {
  const translateY = useJourney(({ count, goal }) => distance * (1 - count / goal));
  return <View style={[StyleSheet.absoluteFill, { transform: [{ translateY }] }]}>{children}</View>;
}

/** The disc inside the ring. It warms from its lower edge until it `isFull`. */
export function SunDisc({ size, isFull, children }) {
  const { colors } = useTheme();
  const discStyle = { width: size, height: size, borderRadius: size / 2 };

  return (
    <View style={[styles.disc, discStyle, { backgroundColor: colors.card }]}>
      {isFull ? (
        <FullSun />
      ) : (
        <RisingLayer distance={size * 0.8}>
          <LinearGradient
            colors={[colors.card, colors.sunWarmth]}
            style={StyleSheet.absoluteFill}
          />
        </RisingLayer>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
