import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { useJourney } from '../../hooks/useJourney';
import { focusColors, radii, spacing } from '../../styles';
import { FocusText } from './FocusText';

const COUNT_FONT_SIZE = 96;

export function FocusCount() {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const count = useJourney((journey) => journey.count);
  const goal = useJourney((journey) => journey.goal);
  const countText = formatNumber(count);
  const fontSize = COUNT_FONT_SIZE * Math.min(1, 5 / countText.length);

  return (
    <View style={styles.block}>
      <FocusText
        testID="count"
        variant="body"
        color="text"
        allowFontScaling={false}
        style={[styles.count, { fontSize }]}
      >
        {countText}
      </FocusText>
      <View style={styles.track}>
        <View style={[styles.progress, { width: `${Math.min(count / goal, 1) * 100}%` }]} />
      </View>
      <FocusText maxFontSizeMultiplier={1.4}>
        {t(count >= goal ? 'home.goalComplete' : 'home.ofGoal', { goal })}
      </FocusText>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { alignItems: 'center', gap: spacing.sm },
  count: { lineHeight: COUNT_FONT_SIZE * 1.2, fontVariant: ['tabular-nums'] },
  track: { width: 120, height: 3, borderRadius: radii.round, backgroundColor: focusColors.track },
  progress: { height: '100%', borderRadius: radii.round, backgroundColor: focusColors.text },
});
