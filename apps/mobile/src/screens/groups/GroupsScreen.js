import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  QueryContent,
  Screen,
  Text,
  TitleHeader,
} from '../../components/common';
import { GroupCard } from '../../components/groups/GroupCard';
import { CodeEntrySheet } from '../../components/social/CodeEntrySheet';
import { HeaderAction } from '../../components/social/HeaderAction';
import { useGroups, useLookUpGroup } from '../../hooks/useGroups';
import { useIsQueryOffline } from '../../hooks/useIsQueryOffline';
import { usePremiumGate } from '../../hooks/usePremiumGate';
import { useScreenRefresh } from '../../hooks/useScreenRefresh';

export function GroupsScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useGroups();
  const isOffline = useIsQueryOffline(query);
  const refreshProps = useScreenRefresh(query);
  const runWithPremium = usePremiumGate();
  const lookUpGroup = useLookUpGroup();
  const [isJoining, setIsJoining] = useState(false);
  const hasGroups = query.data?.length > 0;

  async function openPreview(code) {
    await lookUpGroup(code);
    setIsJoining(false);
    navigation.navigate('Invite', { kind: 'group', code });
  }

  const CreateButton = hasGroups ? HeaderAction : Button;
  const createButton = (
    <CreateButton
      icon="add"
      label={t('groups.create')}
      disabled={isOffline}
      onPress={() => runWithPremium(() => navigation.navigate('GroupName'))}
    />
  );
  const joinButton = (
    <Button
      variant={hasGroups ? 'card' : 'tint'}
      icon="keypad-outline"
      label={t('groups.join')}
      disabled={isOffline}
      onPress={() => setIsJoining(true)}
    />
  );
  const emptyState = (
    <EmptyState icon="people" title={t('groups.empty.title')} message={t('groups.empty.message')}>
      {createButton}
      {joinButton}
      <Text variant="label" color="textSecondary" isCentered>
        {t('groups.empty.premium')}
      </Text>
    </EmptyState>
  );
  const renderList = (groups) => (
    <>
      {groups.map((group) => (
        <GroupCard
          key={group.id}
          group={group}
          onPress={() => navigation.navigate('Group', { groupId: group.id })}
        />
      ))}
      {joinButton}
    </>
  );
  const header = <TitleHeader title={t('tabs.groups')}>{hasGroups && createButton}</TitleHeader>;

  return (
    <Screen header={header} {...refreshProps}>
      <QueryContent query={query}>
        {(groups) => (hasGroups ? renderList(groups) : emptyState)}
      </QueryContent>
      {isJoining && (
        <CodeEntrySheet kind="group" onSubmit={openPreview} onClose={() => setIsJoining(false)} />
      )}
    </Screen>
  );
}
