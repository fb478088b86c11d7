import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles';
import { Text } from './Text';

/** A screen's large title with one explaining sentence. */
export function Intro({ title, message, isCentered }) {
  return (
    <View style={styles.intro}>
      <Text role="heading" variant="title" isCentered={isCentered}>
        {title}
      </Text>
      <Text color="textSecondary" isCentered={isCentered}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.xxs, marginBottom: spacing.xs },
});
