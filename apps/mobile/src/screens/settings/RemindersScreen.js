import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NetworkError } from '../../api/errors';
import { BackHeader, Button, ErrorState, LoadingState, Screen } from '../../components/common';
import { ReminderEditor } from '../../components/reminders/ReminderEditor';
import { useUser } from '../../context/UserContext';
import { useAction } from '../../hooks/useAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useReminders } from '../../hooks/useReminders';

/** A new phone shows this until it has fetched the account's reminders. */
function PendingReminders({ syncError }) {
  const isOnline = useIsOnline();
  const retry = useAction(useUser().reminders.sync);

  if (isOnline && !syncError) return <LoadingState />;
  return (
    <ErrorState
      isOffline={!isOnline || syncError instanceof NetworkError}
      isRetrying={retry.isPending}
      onRetry={retry.run}
    />
  );
}

export function RemindersScreen() {
  const { t } = useTranslation();
  const { settings, syncError } = useReminders();
  const [isEditing, setIsEditing] = useState(false);
  const hasReminders = settings?.reminders.length > 0;
  if (isEditing && !hasReminders) setIsEditing(false);

  const header = (
    <BackHeader title={t('reminders.title')}>
      {hasReminders && (
        <Button
          isCompact
          variant="link"
          label={t(isEditing ? 'common.done' : 'reminders.edit')}
          onPress={() => setIsEditing(!isEditing)}
        />
      )}
    </BackHeader>
  );

  return (
    <Screen header={header}>
      {settings ? (
        <ReminderEditor settings={settings} isEditing={isEditing} />
      ) : (
        <PendingReminders syncError={syncError} />
      )}
    </Screen>
  );
}
