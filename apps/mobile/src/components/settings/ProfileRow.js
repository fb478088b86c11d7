import { useTranslation } from 'react-i18next';

import { useAccount } from '../../hooks/useAccount';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Icon, ListRow } from '../common';
import { ProfileSheet } from './ProfileSheet';
import { SheetRow } from './SheetRow';

/** The name and email. It is the only row that waits for the account, so the rest stays usable. */
export function ProfileRow() {
  const { t } = useTranslation();
  const { data: account, isError, isFetching, refetch } = useAccount();
  const isOnline = useIsOnline();

  if (!account) {
    const canRetry = isOnline && isError && !isFetching;
    const waitingCaption = t(isOnline ? 'common.loading' : 'states.offline.message');
    return (
      <ListRow
        icon="person-outline"
        title={t('settings.profile.title')}
        caption={canRetry ? t('settings.profile.retry') : waitingCaption}
        trailing={canRetry ? <Icon name="refresh" color="textSecondary" size={18} /> : null}
        onPress={canRetry ? refetch : undefined}
      />
    );
  }
  return (
    <SheetRow
      icon="person-outline"
      title={account.displayName}
      caption={account.email}
      accessibilityHint={t('settings.profile.hint')}
      needsConnection
      renderSheet={(onClose) => <ProfileSheet account={account} onClose={onClose} />}
    />
  );
}
