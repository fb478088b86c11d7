import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';

import { AppLockRow } from '../../components/appLock/AppLockRow';
import { Banner, ListCard, Screen, Text, TitleHeader } from '../../components/common';
import { ExportRow } from '../../components/practice/ExportRow';
import { PracticeSettings } from '../../components/practice/PracticeSettings';
import { PremiumRow } from '../../components/premium/PremiumRow';
import { PrivacyRow } from '../../components/privacy/PrivacyRow';
import { AboutSettings } from '../../components/settings/AboutSettings';
import { AccountSettings } from '../../components/settings/AccountSettings';
import { DisplaySettings } from '../../components/settings/DisplaySettings';
import { ProfileRow } from '../../components/settings/ProfileRow';
import { RemindersRow } from '../../components/settings/RemindersRow';
import { TimeZoneRow } from '../../components/settings/TimeZoneRow';
import { useIsOnline } from '../../hooks/useIsOnline';

export function SettingsScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return (
    <Screen header={<TitleHeader title={t('tabs.settings')} />}>
      {!isOnline && <Banner icon="cloud-offline-outline" message={t('settings.offline')} />}
      <ListCard>
        <ProfileRow />
        <PremiumRow />
      </ListCard>
      <ListCard title={t('settings.sections.day')}>
        <RemindersRow />
        <AppLockRow />
        <TimeZoneRow />
      </ListCard>
      <PracticeSettings />
      <DisplaySettings />
      <ListCard title={t('settings.sections.data')}>
        <PrivacyRow />
        <ExportRow />
      </ListCard>
      <AboutSettings />
      <AccountSettings />
      <Text variant="caption" color="textSecondary" isCentered>
        {t('settings.version', { version: Constants.expoConfig.version })}
      </Text>
    </Screen>
  );
}
