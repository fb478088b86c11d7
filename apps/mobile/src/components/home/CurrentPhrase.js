import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { getPhrase, PHRASES } from '../../domain/phrases';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { usePreference } from '../../hooks/usePreference';
import { spacing } from '../../styles';
import { PhraseText, Text } from '../common';

const COMPACT_WINDOW_HEIGHT = 700;

export function CurrentPhrase() {
  const { t } = useTranslation();
  const phrase = getPhrase(usePreference('phraseId'));
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const isLargeText = useIsLargeText();
  const isShort = phrase === PHRASES[0];
  const captionKey = isShort && !isLargeText ? 'home.phraseWithMeaning' : 'home.phraseAlone';
  const { transliteration } = phrase;

  return (
    <View style={{ marginTop: spacing.xxs }}>
      <PhraseText phrase={phrase} fontSize={(isShort ? 40 : 26) * (isCompact ? 0.78 : 1)} />
      <Text
        variant="label"
        color="textSecondary"
        isCentered
        maxFontSizeMultiplier={isShort ? 1.4 : 1.2}
      >
        {t(captionKey, { transliteration, meaning: t(`phrases.${phrase.id}.meaning`) })}
      </Text>
    </View>
  );
}
