import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOpenPage } from '../../hooks/useOpenPage';
import { sizes, spacing } from '../../styles';
import { Text } from './Text';
import { Touchable } from './Touchable';

const PAGES = ['terms', 'privacy'];

/** The Terms and Privacy links, after an optional short `note`. */
export function LegalLinks({ note }) {
  const { t } = useTranslation();
  const openPage = useOpenPage();

  return (
    <View style={styles.row}>
      {note && (
        <Text variant="caption" color="textSecondary" style={styles.note}>
          {note}
        </Text>
      )}
      <View style={styles.row}>
        {PAGES.map((page) => (
          <Touchable
            key={page}
            role="link"
            onPress={() => openPage(`/${page}`)}
            style={styles.link}
          >
            <Text variant="caption" color="accent" isCentered style={styles.linkText}>
              {t(`common.${page}`)}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.md,
  },
  note: { marginVertical: spacing.xs },
  link: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
  linkText: { textDecorationLine: 'underline' },
});
