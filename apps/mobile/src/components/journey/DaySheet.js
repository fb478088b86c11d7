import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getPhase } from '../../domain/goal';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../styles';
import { Chip, ProgressRing, Sheet, Text } from '../common';
import { Stepper } from './Stepper';

const CHIPS = {
  completed: { icon: 'checkmark-circle', tone: 'done' },
  frozen: { icon: 'snow', tone: 'frozen' },
  missed: { icon: 'remove-circle-outline', tone: 'error' },
  pending: { icon: 'sunny-outline' },
  upcoming: { icon: 'time-outline' },
  unknown: { icon: 'cloud-offline-outline' },
};

/** One day's detail, with buttons that step through the days from 1 to `lastDay`. */
export function DaySheet({ day, lastDay, onSelectDay, onClose }) {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormat();
  const { journeyDay, count, goal, status } = day;
  const hasCount = status !== 'upcoming' && status !== 'unknown';
  const date = formatDate(day.date, 'long');
  const statusText = t(`day.status.${status}`);
  useAnnouncement(t('journey.cellLabel', { day: journeyDay, date, status: statusText }));

  return (
    <Sheet title={t('day.number', { day: journeyDay })} onClose={onClose}>
      <Text color="textSecondary" maxFontSizeMultiplier={1.3} style={styles.subtitle}>
        {t('journey.detail.subtitle', { date, phase: t(`phases.${getPhase(journeyDay)}.name`) })}
      </Text>
      <Stepper
        value={journeyDay}
        min={1}
        max={lastDay}
        previousLabel={t('journey.detail.previousDay')}
        nextLabel={t('journey.detail.nextDay')}
        onChange={onSelectDay}
      >
        <ProgressRing progress={count / goal} size={156} thickness={8}>
          <View accessible testID="day-count">
            <Text
              variant={count < 10_000 ? 'display' : 'heading'}
              isCentered
              maxFontSizeMultiplier={1.2}
            >
              {formatNumber(hasCount ? count : goal)}
            </Text>
            <Text variant="label" color="textSecondary" isCentered maxFontSizeMultiplier={1.4}>
              {hasCount ? t('home.ofGoal', { goal }) : t('journey.detail.goal')}
            </Text>
          </View>
        </ProgressRing>
      </Stepper>
      <View style={styles.status}>
        <Chip label={statusText} {...CHIPS[status]} />
        <Text variant="label" color="textSecondary" isCentered>
          {t(`journey.detail.notes.${status}`, { remaining: goal - count })}
        </Text>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  subtitle: { marginTop: -spacing.xs },
  status: { alignItems: 'center', gap: spacing.xs },
});
