import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../context/ServicesContext';
import { formatDate, formatNumber, formatTime } from '../locales/format';

/** Returns formatters for the current language. Their output is for display, never for storage. */
export function useFormat() {
  const { language } = useTranslation().i18n;
  const { device } = useServices();

  return useMemo(
    () => ({
      formatNumber: (value) => formatNumber(value, language),
      formatDate: (date, style) => formatDate(date, language, style),
      formatTime: (time) => formatTime(time, language, device.uses24HourClock()),
    }),
    [language, device],
  );
}
