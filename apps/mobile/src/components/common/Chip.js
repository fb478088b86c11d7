import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../styles';
import { Icon } from './Icon';
import { Text } from './Text';

/** A status label. `background` is a colour name, and defaults to the tint of `tone`. */
export function Chip({ icon, label, tone = 'accent', background = `${tone}Tint` }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.chip, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} color={tone} size={16} />}
      <Text variant="labelStrong" color={tone} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs - 2,
    borderRadius: radii.control,
  },
});
