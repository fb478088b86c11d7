import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { Button } from './Button';
import { Sheet } from './Sheet';

// The picker works in UTC on a fixed date, where every time of day exists exactly once.
const SHARED_PROPS = { mode: 'time', timeZoneName: 'UTC' };
const toDate = (time) => new Date(`2020-01-01T${time}:00Z`);
const toTime = (date) => date.toISOString().slice(11, 16);

function AndroidTimePicker({ time, onConfirm, onCancel }) {
  const { device } = useServices();
  // The dialog reopens whenever a prop changes identity, so its props are fixed at mount.
  const [dialogProps] = useState(() => ({
    value: toDate(time),
    is24Hour: device.uses24HourClock(),
    onValueChange: (event, date) => onConfirm(toTime(date)),
    onDismiss: onCancel,
  }));
  return <DateTimePicker {...SHARED_PROPS} {...dialogProps} />;
}

function IosTimePicker({ title, time, onConfirm, onCancel }) {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const [value, setValue] = useState(() => toDate(time));

  return (
    <Sheet title={title} onClose={onCancel}>
      <DateTimePicker
        {...SHARED_PROPS}
        display="spinner"
        themeVariant={scheme}
        value={value}
        onValueChange={(event, date) => setValue(date)}
        style={styles.spinner}
      />
      <Button label={t('common.done')} onPress={() => onConfirm(toTime(value))} />
    </Sheet>
  );
}

/**
 * The platform's picker for an `HH:mm` time, shown while it is mounted. The entry point hands it
 * in, so screens take it from `useServices().TimePicker`.
 */
export const TimePicker = Platform.OS === 'android' ? AndroidTimePicker : IosTimePicker;

const styles = StyleSheet.create({
  spinner: { alignSelf: 'center' },
});
