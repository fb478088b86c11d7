import { StyleSheet, View } from 'react-native';
import { Circle } from 'react-native-progress';

import { useTheme } from '../../context/ThemeContext';

/** A ring that fills clockwise as `progress` goes from 0 to 1, around its children. */
export function ProgressRing({ progress, size, thickness, color = 'ring', children }) {
  const { colors } = useTheme();
  const trackStyle = {
    borderRadius: size / 2,
    borderWidth: thickness,
    borderColor: colors.ringTrack,
  };

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View style={[StyleSheet.absoluteFill, trackStyle]} />
      {progress > 0 && (
        <Circle
          animated={false}
          progress={Math.min(progress, 1)}
          size={size}
          thickness={thickness}
          borderWidth={0}
          strokeCap="round"
          color={colors[color]}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
});
