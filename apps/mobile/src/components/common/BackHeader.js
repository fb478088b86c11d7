import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../styles';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** The header of a pushed screen, or with `isModal` of a presented one. Children are actions. */
export function BackHeader({ title, isModal, onBack, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      <IconButton
        icon={isModal ? 'close' : 'chevron-back'}
        label={t(isModal ? 'common.close' : 'common.back')}
        onPress={onBack ?? navigation.goBack}
      />
      <View style={styles.title}>
        {Boolean(title) && (
          <Text role="heading" variant="heading" numberOfLines={3} maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.input,
    paddingHorizontal: spacing.xxs,
  },
  title: { flex: 1, paddingVertical: spacing.xs },
});
