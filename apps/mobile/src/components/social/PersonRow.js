import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { sizes, spacing } from '../../styles';
import { Text, Touchable } from '../common';
import { Avatar } from './Avatar';

/**
 * A person's name and `detail`, with the children at the end. With large text or `hasWideActions`,
 * children that do not fit beside the name go below it. Other props go to the name's control.
 */
export function PersonRow({ name, leading, detail, hasWideActions, onPress, children, ...props }) {
  const isLargeText = useIsLargeText();
  const Person = onPress ? Touchable : View;
  const flexBasis = hasWideActions || isLargeText ? 'auto' : 0;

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
    columnGap: spacing.xxs,
    rowGap: spacing.xs,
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
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', maxWidth: '100%' },
});
