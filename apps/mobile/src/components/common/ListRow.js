import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { sizes, spacing } from '../../styles';
import { Icon } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A row with an icon disc (or any `leading` element), a title and a caption. With `onPress` the
 * whole row is a control, and ends in a chevron unless `trailing` is given. At large text sizes
 * the icon disc is omitted, so that long words still fit a line.
 */
export function ListRow({ icon, tone, leading, title, caption, trailing, onPress, ...rowProps }) {
  const isLargeText = useIsLargeText();
  const Container = onPress ? Touchable : View;
  const chevron = onPress && <Icon name="chevron-forward" color="textSecondary" size={18} />;

  return (
    <Container
      accessible={Boolean(onPress) || !trailing}
      style={styles.row}
      onPress={onPress && (() => onPress())}
      {...rowProps}
    >
      {icon ? !isLargeText && <IconDisc name={icon} tone={tone} /> : leading}
      <View style={styles.text}>
        <Text variant="bodyStrong" color={tone === 'error' ? 'error' : 'text'}>
          {title}
        </Text>
        {Boolean(caption) && (
          <Text variant="label" color="textSecondary">
            {caption}
          </Text>
        )}
      </View>
      {trailing === undefined ? chevron : trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.input,
    paddingVertical: 10,
  },
  text: { flex: 1 },
});
