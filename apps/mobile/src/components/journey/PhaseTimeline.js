import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { JOURNEY_LENGTH, PHASES } from '../../domain/goal';
import { radii, spacing } from '../../styles';
import { AccentFill, Card, Text } from '../common';

const MIN_SEGMENT_WIDTH = 68;

/** Returns the elapsed fraction of a phase. The last phase is drawn as ending on day 66. */
function getPhaseProgress(phaseIndex, journeyDay) {
  const { firstDay } = PHASES[phaseIndex];
  const nextFirstDay = PHASES[phaseIndex + 1]?.firstDay ?? JOURNEY_LENGTH + 1;
  return Math.min(Math.max((journeyDay - firstDay + 1) / (nextFirstDay - firstDay), 0), 1);
}

export function PhaseTimeline({ journeyDay, phase }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const flexBasis = MIN_SEGMENT_WIDTH * useWindowDimensions().fontScale;
  const label = t('journey.timelineLabel', {
    position: PHASES.findIndex(({ name }) => name === phase) + 1,
    total: PHASES.length,
    name: t(`phases.${phase}.name`),
  });

  return (
    <Card style={styles.card}>
      <View accessible role="img" aria-label={label} style={styles.segments}>
        {PHASES.map(({ name }, index) => (
          <View key={name} style={[styles.segment, { flexBasis }]}>
            <View style={[styles.track, { backgroundColor: colors.accentTint }]}>
              <View style={{ width: `${getPhaseProgress(index, journeyDay) * 100}%` }}>
                <AccentFill borderRadius={radii.round} />
              </View>
            </View>
            <Text
              variant={name === phase ? 'captionStrong' : 'caption'}
              color={name === phase ? 'accent' : 'textSecondary'}
            >
              {t(`phases.${name}.name`)}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="label">{t(`journey.phases.${phase}`)}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  segments: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  segment: { flexGrow: 1, gap: 6 },
  track: { flexDirection: 'row', height: 8, borderRadius: radii.round, overflow: 'hidden' },
});
