import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles';
import { IconButton } from '../common';

/** Buttons around its children that move `value` by one, from `min` to `max`. */
export function Stepper({ value, min, max, previousLabel, nextLabel, onChange, children }) {
  return (
    <View style={styles.stepper}>
      <IconButton
        isTinted
        icon="chevron-back"
        label={previousLabel}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <View style={styles.content}>{children}</View>
      <IconButton
        isTinted
        icon="chevron-forward"
        label={nextLabel}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  content: { flex: 1, alignItems: 'center' },
});
