import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { getUtcOffsetMinutes } from '../../domain/calendar';
import { useFormat } from '../../hooks/useFormat';
import { findTimeZone, searchTimeZones } from '../../locales/timeZones';
import { Divider, RadioRow, Sheet, Text, TextField } from '../common';

function getLocalTime(timeZone, now) {
  const shiftedInstant = new Date(now + getUtcOffsetMinutes(timeZone, now) * 60_000);
  return shiftedInstant.toISOString().slice(11, 16);
}

/** A searchable list of time zones. The chosen zone and the phone's own come first. */
export function TimeZoneSheet({ value, onChange, onClose }) {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const { formatTime } = useFormat();
  const { clock, device } = useServices();
  const [query, setQuery] = useState('');
  const selectedZone = findTimeZone(value);

  const zones = useMemo(() => {
    const matches = searchTimeZones(query, language);
    const preferredZones = [selectedZone, findTimeZone(device.getTimeZone())];
    return [...new Set([...preferredZones.filter((zone) => matches.includes(zone)), ...matches])];
  }, [query, language, selectedZone, device]);

  const renderZone = ({ item: zone }) => (
    <RadioRow
      title={zone[language]}
      caption={t('timeZone.localTime', { time: formatTime(getLocalTime(zone.name, clock.now())) })}
      isSelected={zone === selectedZone}
      onPress={() => {
        if (zone !== selectedZone) onChange(zone.name);
        onClose();
      }}
    />
  );

  return (
    <Sheet isList title={t('timeZone.title')} onClose={onClose}>
      <TextField
        label={t('timeZone.search')}
        value={query}
        onChangeText={setQuery}
        autoCorrect={false}
        inputMode="search"
      />
      <FlatList
        role="radiogroup"
        data={zones}
        keyExtractor={(zone) => zone.name}
        renderItem={renderZone}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={<Text color="textSecondary">{t('timeZone.noResults')}</Text>}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
    </Sheet>
  );
}
