import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { PHRASES } from '../../domain/phrases';
import { radii, spacing } from '../../styles';
import { Icon, PhraseText, Sheet, Text, Touchable } from '../common';

function PhraseOption({ phrase, isSelected, onPress }) {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const colorStyle = isSelected
    ? { borderColor: colors.accent, backgroundColor: colors.accentTint }
    : { borderColor: colors.divider };

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, colorStyle]}
    >
      <PhraseText phrase={phrase} fontSize={24} />
      <View style={styles.details}>
        <View style={styles.text}>
          {i18n.language !== 'ar' && <Text variant="labelStrong">{phrase.transliteration}</Text>}
          <Text variant="label">{t(`phrases.${phrase.id}.meaning`)}</Text>
          <Text variant="caption" color="textSecondary">
            {t(`phrases.${phrase.id}.source`)}
          </Text>
        </View>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          color={isSelected ? 'accent' : 'outline'}
          size={24}
        />
      </View>
    </Touchable>
  );
}

/** Picks one of the phrases, each shown with its meaning and source, and then closes. */
export function PhraseSheet({ phraseId, onChange, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('practice.phrase.title')} onClose={onClose}>
      <Text variant="label" color="textSecondary">
        {t('practice.phrase.message')}
      </Text>
      <View role="radiogroup" aria-label={t('practice.phrase.title')} style={styles.options}>
        {PHRASES.map((phrase) => (
          <PhraseOption
            key={phrase.id}
            phrase={phrase}
            isSelected={phrase.id === phraseId}
            onPress={() => {
              onChange(phrase.id);
              onClose();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.xs },
  option: { gap: spacing.xxs, padding: spacing.sm, borderWidth: 1.5, borderRadius: radii.card },
  details: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1, gap: 2 },
});
