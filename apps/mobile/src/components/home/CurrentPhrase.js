import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getPhrase, PHRASES } from '../../domain/phrases';
import { usePreference } from '../../hooks/usePreference';
import { spacing } from '../../styles';
import { PhraseText, Text } from '../common';

const COMPACT_WINDOW_HEIGHT = 700;

export function CurrentPhrase() {
  const { t } = useTranslation();
  const phrase = getPhrase(usePreference('phraseId'));
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const isShort = phrase === PHRASES[0];
  const { transliteration } = phrase;
  const meaning = t(`phrases.${phrase.id}.meaning`);

  return (
    <View>
      <PhraseText
        phrase={phrase}
        fontSize={(isShort ? 40 : 26) * (isCompact ? 0.78 : 1)}
        style={isCompact && phrase === PHRASES.at(-1) && styles.balanced}
      />
      <Text variant="label" color="textSecondary" isCentered>
        {t(isShort ? 'home.phraseWithMeaning' : 'home.phraseAlone', { transliteration, meaning })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // At full width the longest phrase leaves a single word on its second line.
  balanced: { paddingHorizontal: spacing.xxl },
});
