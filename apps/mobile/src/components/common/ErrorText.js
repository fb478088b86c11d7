import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Icon } from './Icon';
import { Text } from './Text';

/** An inline error, which a screen reader announces. Renders nothing without a `message`. */
export function ErrorText({ message }) {
  useAnnouncement(message);
  if (!message) return null;

  return (
    <View role="alert" style={styles.row}>
      <Icon name="alert-circle" color="error" />
      <Text variant="label" color="error" style={styles.text}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flex: 1 },
});
