import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { radii, sizes, spacing } from '../../styles';
import { AccentFill } from './AccentFill';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { label: 'onAccent', background: 'accentEnd' },
  tint: { label: 'accent', background: 'accentTint' },
  card: { label: 'accent', background: 'card' },
  danger: { label: 'error', background: 'errorTint' },
  link: { label: 'accent' },
  quiet: { label: 'textSecondary' },
};

export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact,
  isLoading,
  onPress,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const { label: labelColor, background } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      onPress={isLoading ? undefined : () => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[background] },
        variant === 'card' && { boxShadow: colors.cardShadow },
        style,
      ]}
      {...touchableProps}
    >
      {variant === 'primary' && <AccentFill borderRadius={radii.control} />}
      <View style={[styles.content, isLoading && styles.hidden]}>
        {icon && <Icon name={icon} color={labelColor} size={isCompact ? 18 : sizes.icon} />}
        <Text
          variant={isCompact ? 'labelStrong' : 'bodyStrong'}
          color={labelColor}
          isCentered
          style={styles.label}
        >
          {label}
        </Text>
      </View>
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[labelColor]} style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
});
