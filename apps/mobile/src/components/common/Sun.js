import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { radii } from '../../styles';
import { AccentFill } from './AccentFill';
import { Icon } from './Icon';

const HALOS = [
  { scale: 1, opacity: 0.14 },
  { scale: 0.8, opacity: 0.22 },
];
const DISC_SCALE = 0.6;

/** The app's motif: a sun with two halos around an icon. */
export function Sun({ icon = 'sunny', size = 132 }) {
  const { colors } = useTheme();
  const getCircleStyle = (scale) => [styles.circle, { width: size * scale, height: size * scale }];

  return (
    <View style={[styles.centered, { width: size, height: size }]}>
      {HALOS.map(({ scale, opacity }) => (
        <View
          key={scale}
          style={[getCircleStyle(scale), { backgroundColor: colors.accentStart, opacity }]}
        />
      ))}
      <View style={[getCircleStyle(DISC_SCALE), styles.centered]}>
        <AccentFill borderRadius={radii.round} />
        <Icon name={icon} color="onAccent" size={size * 0.28} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center', alignSelf: 'center' },
  circle: { position: 'absolute', borderRadius: radii.round },
});
