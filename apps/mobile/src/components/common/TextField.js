import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { radii, sizes, spacing } from '../../styles';
import { ErrorText } from './ErrorText';
import { Text } from './Text';

export function TextField({ label, hint, errorMessage, onBlur, style, ...inputProps }) {
  const { colors, typography, scheme, direction } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accent : colors.outline;
  const { fontFamily, fontSize } = typography.body.style;
  const themedStyle = {
    fontFamily,
    fontSize,
    // A TextInput aligns by its content's script, not by the layout direction.
    textAlign: direction === 'rtl' ? 'right' : 'left',
    color: colors.text,
    backgroundColor: colors.card,
    borderColor: errorMessage ? colors.error : validBorderColor,
  };

  return (
    <View style={styles.field}>
      <Text variant="labelStrong">{label}</Text>
      <TextInput
        aria-label={label}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={typography.body.maxScale}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.ring}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={[styles.input, themedStyle, style]}
        {...inputProps}
      />
      <ErrorText message={errorMessage} />
      {hint && !errorMessage && (
        <Text variant="label" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  input: {
    minHeight: sizes.input,
    paddingHorizontal: spacing.md,
    borderWidth: 1.5,
    borderRadius: radii.control,
    // The border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
