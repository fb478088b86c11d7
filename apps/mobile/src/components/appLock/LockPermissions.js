import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { useUser } from '../../context/UserContext';
import { useAction } from '../../hooks/useAction';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getErrorMessage } from '../../locales/errorMessage';
import { spacing } from '../../styles';
import { Banner, Button, ErrorText, ListCard, ListRow, Text } from '../common';
import { LockHeading } from './LockHeading';

const PERMISSION_ICONS = {
  screenTime: 'hourglass-outline',
  usageAccess: 'stats-chart-outline',
  overlay: 'layers-outline',
};

/** Explains each permission before the system asks, and requests the first missing one. */
export function LockPermissions({ permissions }) {
  const { t } = useTranslation();
  const { links } = useServices();
  const { lock } = useUser();
  const [requestedName, setRequestedName] = useState(null);
  const missingName = permissions.find(({ isGranted }) => !isGranted).name;
  const request = useAction(async () => {
    await lock.requestPermission(missingName);
    setRequestedName(missingName);
  });
  const isDenied = requestedName === missingName;
  const deniedMessage = isDenied && t(`appLock.permissions.${missingName}.denied`);
  // Android's request is itself the link to the right page of Settings.
  const hasSystemPrompt = missingName === 'screenTime';
  useAnnouncement(deniedMessage);

  return (
    <>
      <LockHeading
        icon="lock-closed"
        title={t('appLock.status.permissionRequired.title')}
        message={t('appLock.status.permissionRequired.message')}
      />
      <ListCard>
        {permissions.map(({ name, isGranted }) => (
          <ListRow
            key={name}
            icon={isGranted ? 'checkmark' : PERMISSION_ICONS[name]}
            tone={isGranted ? 'done' : 'accent'}
            title={t(`appLock.permissions.${name}.title`)}
            caption={t(isGranted ? 'appLock.allowed' : `appLock.permissions.${name}.reason`)}
          />
        ))}
      </ListCard>
      {isDenied && <Banner icon="alert-circle" tone="error" message={deniedMessage} />}
      <View style={styles.actions}>
        <ErrorText message={request.error && getErrorMessage(request.error)} />
        <Button
          label={t(`appLock.permissions.${missingName}.request`)}
          isLoading={request.isPending}
          onPress={request.run}
        />
        {isDenied && hasSystemPrompt ? (
          <Button
            variant="tint"
            label={t('common.openSettings')}
            onPress={links.openSystemSettings}
          />
        ) : (
          <Text variant="caption" color="textSecondary" isCentered>
            {t('appLock.privacy')}
          </Text>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.xs },
});
