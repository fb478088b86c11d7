import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { sizes } from '../../styles';

const DIRECTIONAL_NAME = /^(chevron-(back|forward)|arrow-(back|forward|undo)|log-out|exit|open)/;

/** A decorative Ionicon. One that points along the reading direction is mirrored in Arabic. */
export function Icon({ name, size = sizes.icon, color = 'text' }) {
  const { colors, direction } = useTheme();
  const isMirrored = direction === 'rtl' && DIRECTIONAL_NAME.test(name);
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={isMirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
