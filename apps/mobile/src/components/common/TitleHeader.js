import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../styles';
import { Text } from './Text';

/** The header of a tab's first screen. Its children are the actions. */
export function TitleHeader({ title, titleProps, children }) {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="title" style={styles.title} {...titleProps}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
    minHeight: sizes.input,
    alignContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xxs,
  },
  title: { flexGrow: 1 },
});
