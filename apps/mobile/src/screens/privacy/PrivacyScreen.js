import { useTranslation } from 'react-i18next';

import { BackHeader, ListCard, ListRow, QueryContent, Screen, Text } from '../../components/common';
import { PrivacyChoices } from '../../components/privacy/PrivacyChoices';
import { useAccount } from '../../hooks/useAccount';
import { useIsQueryOffline } from '../../hooks/useIsQueryOffline';

export function PrivacyScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useAccount();
  const isOffline = useIsQueryOffline(query);

  return (
    <Screen header={<BackHeader title={t('privacy.title')} />}>
      <QueryContent query={query}>
        {(account) => (
          <>
            <Text variant="label" color="textSecondary">
              {t('privacy.message')}
            </Text>
            <PrivacyChoices account={account} isOffline={isOffline} />
            <ListCard>
              <ListRow
                icon="ban-outline"
                title={t('block.listTitle')}
                onPress={() => navigation.navigate('BlockedUsers')}
              />
            </ListCard>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
