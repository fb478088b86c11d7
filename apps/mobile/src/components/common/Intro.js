import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles';
import { Text } from './Text';

/** A large title and one sentence, scaled so that a field and its error still fit below. */
export function Intro({ title, message, isCentered }) {
  return (
    <View style={styles.intro}>
      <Text role="heading" variant="title" isCentered={isCentered} maxFontSizeMultiplier={1.25}>
        {title}
      </Text>
      <Text color="textSecondary" isCentered={isCentered} maxFontSizeMultiplier={1.6}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.xxs, marginBottom: spacing.xs },
});
