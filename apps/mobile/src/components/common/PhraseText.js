import { PHRASE_FONT_FAMILY } from '../../styles';
import { Text } from './Text';

// Vowel marks reach far above and below Amiri's letters, and Android clips at the line's edge.
const LINE_HEIGHT_RATIO = 2.05;
const MAX_FONT_SCALE = 1.4;
// Each long phrase ends in a clause of four words. Automatic wrapping would split a clause.
const LAST_CLAUSE_PATTERN = / (?=(?:\S+ ){3}\S+$)/;
// The largest size at which the longest first line fits a card on a 360-point screen.
const MAX_TWO_LINE_FONT_SIZE = 29;

/** A phrase's Arabic text. A long phrase has its last clause on a second line. */
export function PhraseText({ phrase, fontSize, style, ...textProps }) {
  const text = phrase.arabic.replace(LAST_CLAUSE_PATTERN, '\n');
  const maxFontScale = text.includes('\n') ? MAX_TWO_LINE_FONT_SIZE / fontSize : MAX_FONT_SCALE;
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
      maxFontSizeMultiplier={maxFontScale}
      style={[phraseStyle, style]}
      {...textProps}
    >
      {text}
    </Text>
  );
}
