import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';

const SUN_CENTER = { cx: 195, cy: 330 };
const HALO_RADII = [300, 235, 168];

/** The sun rising behind two hills. It fills its parent, and is cropped from the top. */
export function Sunrise() {
  const { colors } = useTheme();
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 390 360"
      preserveAspectRatio="xMidYMax slice"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <LinearGradient id="sunrise" x1="0" y1="0" x2="0" y2="0.55">
          <Stop offset="0" stopColor={colors.accentStart} />
          <Stop offset="1" stopColor={colors.accentEnd} />
        </LinearGradient>
      </Defs>
      {HALO_RADII.map((radius) => (
        <Circle key={radius} {...SUN_CENTER} r={radius} fill={colors.accentStart} opacity={0.13} />
      ))}
      <Circle {...SUN_CENTER} r={106} fill="url(#sunrise)" />
      <Path d="M0 318C70 292 140 298 215 324S330 340 390 336V361H0Z" fill={colors.hill} />
      <Path d="M0 350C90 360 170 348 245 335S350 324 390 344V361H0Z" fill={colors.background} />
    </Svg>
  );
}
