import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { radii, sizes, spacing } from '../../styles';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A calm inline notice, with an optional `action` of `{label, onPress}`. */
export function Banner({ icon, tone = 'accent', title, message, action, onDismiss }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  // The accent tint is too close to the top of the screen's gradient to stand out there.
  const backgroundColor = tone === 'accent' ? colors.card : colors[`${tone}Tint`];
  const borderColor = tone === 'accent' ? colors.divider : backgroundColor;

  return (
    <View style={[styles.banner, { backgroundColor, borderColor }]}>
      {!isLargeText && <Icon name={icon} color={tone} />}
      <View
        style={[
          styles.text,
          !isLargeText && styles.textAfterIcon,
          !onDismiss && styles.textAtEdge,
          action && styles.textWithAction,
        ]}
      >
        {title && <Text variant="labelStrong">{title}</Text>}
        <Text variant="label">{message}</Text>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="labelStrong" color={tone}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {onDismiss && <IconButton icon="close" label={t('common.dismiss')} onPress={onDismiss} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  text: { flex: 1, paddingVertical: 10 },
  textAfterIcon: { marginStart: 10 },
  textAtEdge: { marginEnd: spacing.sm },
  textWithAction: { paddingBottom: 0 },
  action: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    marginTop: -spacing.xxs,
  },
});
