import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../styles';
import { Sun } from './Sun';
import { Text } from './Text';

/** Explains a state that has no content. Its children are the actions that lead on from it. */
export function EmptyState({ icon, title, message, children }) {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.state}>
      <Sun icon={icon} size={isLargeText ? 88 : undefined} />
      <Text role="heading" variant="heading" isCentered>
        {title}
      </Text>
      <Text color="textSecondary" isCentered style={[styles.message, !isLargeText && styles.inset]}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, justifyContent: 'center', gap: spacing.xs, paddingBottom: spacing.md },
  message: { marginBottom: spacing.sm },
  inset: { marginHorizontal: spacing.md },
});
