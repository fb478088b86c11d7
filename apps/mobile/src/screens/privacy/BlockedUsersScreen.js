import { useTranslation } from 'react-i18next';

import { BackHeader, EmptyState, ListCard, QueryContent, Screen } from '../../components/common';
import { BlockedUserRow } from '../../components/privacy/BlockedUserRow';
import { useIsQueryOffline } from '../../hooks/useIsQueryOffline';
import { useBlockedUsers } from '../../hooks/useModeration';

export function BlockedUsersScreen() {
  const { t } = useTranslation();
  const query = useBlockedUsers();
  const isOffline = useIsQueryOffline(query);

  return (
    <Screen header={<BackHeader title={t('block.listTitle')} />}>
      <QueryContent query={query}>
        {(users) =>
          users.length === 0 ? (
            <EmptyState
              icon="shield-checkmark"
              title={t('block.empty.title')}
              message={t('block.empty.message')}
            />
          ) : (
            <ListCard>
              {users.map((user) => (
                <BlockedUserRow key={user.id} user={user} isOffline={isOffline} />
              ))}
            </ListCard>
          )
        }
      </QueryContent>
    </Screen>
  );
}
