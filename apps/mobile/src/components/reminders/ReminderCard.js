import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { sizes, spacing } from '../../styles';
import { Button, Card, IconButton, IconDisc, Text, Toggle, Touchable } from '../common';

/** One reminder. While `isEditing`, a remove button takes the place of its switch. */
export function ReminderCard({ reminder, isEditing, onPressTime, onToggle, onRemove }) {
  const { t } = useTranslation();
  const time = useFormat().formatTime(reminder.time);
  const isLargeText = useIsLargeText();
  const removeLabel = t('reminders.removeTime', { time });
  const removeButton = isLargeText ? (
    <IconButton isTinted icon="trash-outline" label={removeLabel} onPress={onRemove} />
  ) : (
    <Button
      isCompact
      variant="danger"
      label={t('reminders.remove')}
      aria-label={removeLabel}
      onPress={onRemove}
    />
  );

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={t('reminders.changeTime', { time })}
        onPress={onPressTime}
        style={styles.timeButton}
      >
        {!isLargeText && <IconDisc name="alarm-outline" />}
        <Text
          variant="title"
          color={reminder.enabled ? 'text' : 'textSecondary'}
          style={styles.time}
        >
          {time}
        </Text>
      </Touchable>
      {isEditing ? (
        removeButton
      ) : (
        <Toggle
          label={t('reminders.toggle', { time })}
          value={reminder.enabled}
          onValueChange={onToggle}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingVertical: 0 },
  timeButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.iconDisc + 2 * spacing.md,
  },
  time: { flexShrink: 1 },
});
