import { Text as NativeText } from 'react-native';

import { useTheme } from '../../context/ThemeContext';

/**
 * @param {object} props
 * @param {string} [props.variant] A variant of styles/typography.js.
 * @param {string} [props.color] A colour name of styles/colors.js.
 */
export function Text({ variant = 'body', color = 'text', isCentered, style, ...textProps }) {
  const { colors, typography, direction } = useTheme();
  const themedStyle = {
    color: colors[color],
    writingDirection: direction,
    textAlign: isCentered ? 'center' : undefined,
  };
  return (
    <NativeText
      maxFontSizeMultiplier={typography[variant].maxScale}
      style={[typography[variant].style, themedStyle, style]}
      {...textProps}
    />
  );
}
