import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { radii, sizes } from '../../styles';
import { Icon } from './Icon';

/** @param {{name: string, tone?: 'accent'|'done'|'frozen'|'error'}} props */
export function IconDisc({ name, tone = 'accent' }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.disc, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={name} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: sizes.iconDisc,
    height: sizes.iconDisc,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
