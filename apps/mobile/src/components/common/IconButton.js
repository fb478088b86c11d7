import { StyleSheet } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { radii, sizes } from '../../styles';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** `label` is what a screen reader speaks. */
export function IconButton({ icon, label, isTinted, onPress, ...touchableProps }) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, isTinted && { backgroundColor: colors.accentTint }]}
      {...touchableProps}
    >
      <Icon name={icon} size={isTinted ? sizes.icon : 24} color={isTinted ? 'accent' : 'text'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
