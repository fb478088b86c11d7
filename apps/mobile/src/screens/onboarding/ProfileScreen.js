import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BackHeader, Button, Intro, ListCard, ListRow, Screen } from '../../components/common';
import { DisplayNameField } from '../../components/profile/DisplayNameField';
import { TimeZoneSheet } from '../../components/timeZone/TimeZoneSheet';
import { useServices } from '../../context/ServicesContext';
import { isKnownTimeZone } from '../../domain/calendar';
import { useFormat } from '../../hooks/useFormat';
import { getTimeZoneLabel } from '../../locales/timeZones';

const DEFAULT_REMINDER_TIME = '20:00';

export function ProfileScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const { formatTime } = useFormat();
  const { auth, device, TimePicker } = useServices();
  const { control, handleSubmit } = useForm({ defaultValues: { displayName: '' } });
  const [reminderTime, setReminderTime] = useState(DEFAULT_REMINDER_TIME);
  const [timeZone, setTimeZone] = useState(() => [device.getTimeZone()].find(isKnownTimeZone));
  const [openPicker, setOpenPicker] = useState(null);
  const closePicker = () => setOpenPicker(null);

  const submitProfile = handleSubmit(({ displayName }) => {
    if (!timeZone) return setOpenPicker('timeZone');
    return navigation.navigate('Notifications', { displayName, timeZone, reminderTime });
  });

  return (
    <Screen
      header={<BackHeader onBack={auth.signOut} />}
      footer={<Button label={t('common.continue')} onPress={submitProfile} />}
    >
      <Intro title={t('onboarding.title')} message={t('onboarding.message')} />
      <DisplayNameField control={control} />
      <ListCard>
        <ListRow
          icon="alarm-outline"
          title={t('onboarding.reminder')}
          caption={formatTime(reminderTime)}
          onPress={() => setOpenPicker('time')}
        />
        <ListRow
          icon="globe-outline"
          title={t('timeZone.title')}
          caption={timeZone ? getTimeZoneLabel(timeZone, i18n.language) : t('timeZone.choose')}
          onPress={() => setOpenPicker('timeZone')}
        />
      </ListCard>
      {openPicker === 'time' && (
        <TimePicker
          title={t('onboarding.reminder')}
          time={reminderTime}
          onConfirm={(time) => {
            setReminderTime(time);
            closePicker();
          }}
          onCancel={closePicker}
        />
      )}
      {openPicker === 'timeZone' && (
        <TimeZoneSheet value={timeZone} onChange={setTimeZone} onClose={closePicker} />
      )}
    </Screen>
  );
}
