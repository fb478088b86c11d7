import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BackHeader,
  Button,
  EmptyState,
  IconButton,
  QueryContent,
  Screen,
} from '../../components/common';
import { GroupMenu } from '../../components/groups/GroupMenu';
import { GroupProgress } from '../../components/groups/GroupProgress';
import { MemberList } from '../../components/groups/MemberList';
import { CodeCard } from '../../components/social/CodeCard';
import { useGroup } from '../../hooks/useGroups';
import { useIsQueryOffline } from '../../hooks/useIsQueryOffline';
import { useScreenRefresh } from '../../hooks/useScreenRefresh';

export function GroupScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useGroup(route.params.groupId);
  const isOffline = useIsQueryOffline(query);
  const refreshProps = useScreenRefresh(query);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const group = query.data;

  const header = (
    <BackHeader title={group?.name}>
      {group && (
        <IconButton
          icon="ellipsis-horizontal"
          label={t('groups.options')}
          disabled={isOffline}
          onPress={() => setIsMenuOpen(true)}
        />
      )}
    </BackHeader>
  );

  if (group === null) {
    return (
      <Screen header={header}>
        <EmptyState icon="people" title={t('groups.gone.title')} message={t('groups.gone.message')}>
          <Button variant="tint" label={t('groups.gone.back')} onPress={navigation.goBack} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen header={header} {...refreshProps}>
      <QueryContent query={query}>
        {() => (
          <>
            <GroupProgress group={group} isOffline={isOffline} />
            <CodeCard
              kind="group"
              name={group.name}
              code={group.inviteCode}
              url={group.inviteUrl}
            />
            <MemberList group={group} isOffline={isOffline} />
            {isMenuOpen && <GroupMenu group={group} onClose={() => setIsMenuOpen(false)} />}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
