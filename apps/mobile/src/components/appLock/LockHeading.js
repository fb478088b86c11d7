import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles';
import { Sun, Text } from '../common';

export function LockHeading({ icon, title, message }) {
  return (
    <View style={styles.heading}>
      <Sun icon={icon} size={104} />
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
  heading: { gap: spacing.xxs, marginHorizontal: spacing.xs, marginBottom: spacing.xxs },
});
