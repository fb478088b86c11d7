import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../styles';
import { Sun, Text } from '../common';

export function LockHeading({ icon, title, message }) {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.heading}>
      {!isLargeText && <Sun icon={icon} size={104} />}
      <Text role="heading" variant="heading" isCentered>
        {title}
      </Text>
      <Text color="textSecondary" isCentered>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xxs, marginHorizontal: spacing.xs, marginBottom: spacing.xs },
});
