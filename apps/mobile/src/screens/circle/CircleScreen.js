import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CircleContent } from '../../components/circle/CircleContent';
import { QueryContent, Screen, Text, TitleHeader } from '../../components/common';
import { CodeEntrySheet } from '../../components/social/CodeEntrySheet';
import { HeaderAction } from '../../components/social/HeaderAction';
import { useAddFriend } from '../../hooks/useAddFriend';
import { useCircle } from '../../hooks/useCircle';
import { useIsQueryOffline } from '../../hooks/useIsQueryOffline';
import { useScreenRefresh } from '../../hooks/useScreenRefresh';

export function CircleScreen() {
  const { t } = useTranslation();
  const query = useCircle();
  const isOffline = useIsQueryOffline(query);
  const refreshProps = useScreenRefresh(query);
  const [isAdding, setIsAdding] = useState(false);
  const addFriend = useAddFriend(() => setIsAdding(false));
  const friends = query.data?.friends ?? [];
  const completedCount = friends.filter((friend) => friend.status === 'completed').length;

  const header = (
    <TitleHeader title={t('tabs.circle')}>
      <HeaderAction
        icon="person-add-outline"
        label={t('circle.addFriend')}
        disabled={isOffline}
        onPress={() => setIsAdding(true)}
      />
    </TitleHeader>
  );

  return (
    <Screen header={header} {...refreshProps}>
      {friends.length > 0 && !isOffline && (
        <Text variant="label" color="textSecondary">
          {t(completedCount === 0 ? 'circle.summaryNone' : 'circle.summary', {
            count: friends.length,
            completedCount,
          })}
        </Text>
      )}
      <QueryContent query={query}>
        {(circle) => <CircleContent circle={circle} isOffline={isOffline} />}
      </QueryContent>
      {isAdding && (
        <CodeEntrySheet kind="friend" onSubmit={addFriend} onClose={() => setIsAdding(false)} />
      )}
    </Screen>
  );
}
