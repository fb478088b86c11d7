import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { JOURNEY_LENGTH } from '../../domain/goal';
import { useFormat } from '../../hooks/useFormat';
import { radii } from '../../styles';
import { AccentFill, Icon, Text } from '../common';

const APPEARANCES = {
  completed: { icon: 'checkmark', color: 'onAccent' },
  frozen: { icon: 'snow', color: 'frozen', background: 'frozenTint' },
  missed: { icon: 'remove', color: 'error', background: 'errorTint' },
  pending: { color: 'accent', border: 'accent', borderWidth: 2 },
  upcoming: { color: 'textSecondary', border: 'faintOutline', borderWidth: 1 },
  unknown: { background: 'divider' },
};

/** One day's status as a shape and a colour. Up to day 66, a day that has not ended shows its number. */
export function DayMark({ status, journeyDay, size = 28 }) {
  const { colors } = useTheme();
  const { formatNumber } = useFormat();
  const { icon, color, background, border, borderWidth } = APPEARANCES[status];
  const isNumbered = journeyDay <= JOURNEY_LENGTH;
  const markStyle = {
    width: size,
    height: size,
    borderWidth,
    borderColor: colors[border],
    backgroundColor: colors[background],
  };

  return (
    <View style={[styles.mark, markStyle]}>
      {status === 'completed' && <AccentFill borderRadius={radii.round} />}
      {icon && <Icon name={icon} color={color} size={size * 0.6} />}
      {!icon && color && isNumbered && (
        <Text
          variant={status === 'pending' ? 'captionStrong' : 'caption'}
          color={color}
          allowFontScaling={false}
        >
          {formatNumber(journeyDay)}
        </Text>
      )}
      {status === 'pending' && !isNumbered && (
        <Icon name="sunny" color={color} size={size * 0.55} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
