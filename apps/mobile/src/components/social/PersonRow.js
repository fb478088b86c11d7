import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { sizes, spacing } from '../../styles';
import { Text, Touchable } from '../common';
import { Avatar } from './Avatar';

const MIN_TEXT_WIDTH = 100;

/**
 * A person's name and `detail`, with the children at the end. Large text moves the children to a
 * second line, and with `hasWideActions` so does a long name. Other props go to the name's control.
 */
export function PersonRow({ name, leading, detail, hasWideActions, onPress, children, ...props }) {
  const { fontScale } = useWindowDimensions();
  const Person = onPress ? Touchable : View;
  const flexBasis = hasWideActions ? 'auto' : sizes.input + MIN_TEXT_WIDTH * fontScale;

  return (
    <View style={styles.row}>
      <Person accessible onPress={onPress} style={[styles.person, { flexBasis }]} {...props}>
        {leading ?? <Avatar name={name} />}
        <View style={styles.text}>
          <Text variant="bodyStrong">{name}</Text>
          {typeof detail === 'string' ? (
            <Text variant="label" color="textSecondary">
              {detail}
            </Text>
          ) : (
            detail
          )}
        </View>
      </Person>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xxs,
    paddingVertical: 10,
  },
  person: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  text: { flexShrink: 1, alignItems: 'flex-start' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
});
