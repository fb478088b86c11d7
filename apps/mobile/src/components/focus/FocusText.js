import { focusColors } from '../../styles';
import { Text } from '../common';

/** Centred text in one of `focusColors`, which ignore the appearance setting. */
export function FocusText({ color = 'textSecondary', style, ...textProps }) {
  return <Text isCentered style={[{ color: focusColors[color] }, style]} {...textProps} />;
}
