import { PHRASE_FONT_FAMILY } from '../../styles';
import { Text } from './Text';

// Vowel marks reach far above and below Amiri's letters, and Android clips at the line's edge.
const LINE_HEIGHT_RATIO = 2.05;

/** A phrase's Arabic text. */
export function PhraseText({ phrase, fontSize, style, ...textProps }) {
  const phraseStyle = {
    fontFamily: PHRASE_FONT_FAMILY,
    fontSize,
    lineHeight: Math.ceil(fontSize * LINE_HEIGHT_RATIO),
    writingDirection: 'rtl',
  };
  return (
    <Text
      isCentered
      accessibilityLanguage="ar"
      maxFontSizeMultiplier={1.4}
      style={[phraseStyle, style]}
      {...textProps}
    >
      {phrase.arabic}
    </Text>
  );
}
