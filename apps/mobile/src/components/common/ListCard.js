import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles';
import { Card } from './Card';
import { Divider } from './Divider';
import { Text } from './Text';

/** A card of rows with dividers between them, under an optional section title. */
export function ListCard({ title, children }) {
  return (
    <View style={styles.section}>
      {title && (
        <Text role="heading" variant="labelStrong" color="textSecondary" style={styles.title}>
          {title}
        </Text>
      )}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  title: { marginTop: spacing.xxs, marginStart: spacing.xxs },
  card: { paddingVertical: spacing.xxs },
});
