import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { radii, sizes, spacing } from '../../styles';
import { Icon, IconButton, Text, Touchable } from '../common';

// About three lines of label text on the narrowest phone.
const MAX_LABEL_LENGTH = 85;

/** Takes Banner's props and fits the week strip's height: the whole text is the `action` control. */
export function Notice({ icon, tone = 'accent', title, message, action, onDismiss }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const Body = action ? Touchable : View;
  const isSmall = title || message.length + (action?.label.length ?? 0) > MAX_LABEL_LENGTH;
  useAnnouncement(title ?? message);

  return (
    <View testID="notice" style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={icon} color={tone} size={22} />
      <Body
        accessible
        onPress={action && (() => action.onPress())}
        style={[styles.body, isLargeText && styles.tallBody, !onDismiss && styles.bodyAtEdge]}
      >
        {title && <Text variant="labelStrong">{title}</Text>}
        <Text variant={isSmall ? 'caption' : 'label'}>
          {message}
          {action && (
            <Text variant={isSmall ? 'captionStrong' : 'labelStrong'} color={tone}>
              {` ${action.label}`}
            </Text>
          )}
        </Text>
      </Body>
      {onDismiss && <IconButton icon="close" label={t('common.dismiss')} onPress={onDismiss} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.sm,
    borderRadius: radii.card,
  },
  body: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    marginStart: 10,
    paddingVertical: spacing.xxs,
  },
  tallBody: { paddingVertical: spacing.sm },
  bodyAtEdge: { marginEnd: spacing.sm },
});
