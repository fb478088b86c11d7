import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { MAX_REMINDER_COUNT } from '../../domain/reminders';
import { useFormat } from '../../hooks/useFormat';
import { useReminderActions } from '../../hooks/useReminders';
import { Button, EmptyState, ListCard, Text, ToggleRow } from '../common';
import { PermissionBanner } from './PermissionBanner';
import { ReminderCard } from './ReminderCard';
import { ReminderStatus } from './ReminderStatus';

const SUGGESTED_TIMES = ['20:00', '05:45', '13:30'];

export function ReminderEditor({ settings: { reminders, skipIfDone }, isEditing }) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const { TimePicker } = useServices();
  const showToast = useToast();
  const actions = useReminderActions();
  const [picker, setPicker] = useState(null);

  function openPickerToAdd() {
    const time = SUGGESTED_TIMES.find((item) => reminders.every((other) => other.time !== item));
    setPicker({ title: t('reminders.add'), time });
  }

  function saveTime(time) {
    setPicker(null);
    if (!actions.saveTime(time, picker.previousTime)) {
      showToast(t('reminders.duplicate', { time: formatTime(time) }));
    }
  }

  const addButtonProps = { icon: 'add', label: t('reminders.add'), onPress: openPickerToAdd };

  return (
    <>
      {reminders.length === 0 ? (
        <EmptyState
          icon="alarm-outline"
          title={t('reminders.empty')}
          message={t('reminders.intro')}
        >
          <Button {...addButtonProps} />
        </EmptyState>
      ) : (
        <>
          <Text variant="label" color="textSecondary">
            {t('reminders.intro')}
          </Text>
          <PermissionBanner />
          {reminders.map(({ time }, index) => (
            <ReminderCard
              key={time}
              reminder={reminders[index]}
              isEditing={isEditing}
              onPressTime={() =>
                setPicker({ title: t('reminders.time'), time, previousTime: time })
              }
              onToggle={(enabled) => actions.setEnabled(time, enabled)}
              onRemove={() => actions.remove(time)}
            />
          ))}
          {reminders.length < MAX_REMINDER_COUNT && <Button variant="card" {...addButtonProps} />}
          <ListCard>
            <ToggleRow
              icon="checkmark-done-outline"
              title={t('reminders.skip.title')}
              caption={t('reminders.skip.caption')}
              value={skipIfDone}
              onValueChange={actions.setSkipIfDone}
            />
          </ListCard>
          <ReminderStatus />
        </>
      )}
      {picker && (
        <TimePicker
          title={picker.title}
          time={picker.time}
          onConfirm={saveTime}
          onCancel={() => setPicker(null)}
        />
      )}
    </>
  );
}
