import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../../api/errors';
import { useGroupPreview, useJoinGroup } from '../../hooks/useGroups';
import { useReturnToTab } from '../../hooks/useReturnToTab';
import { getErrorMessage } from '../../locales/errorMessage';
import { Button, EmptyState, QueryContent } from '../common';
import { InviteAnswer } from '../social/InviteAnswer';

function Refusal({ icon, title, message }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState icon={icon} title={title} message={message}>
      <Button variant="tint" label={t('common.done')} onPress={navigation.goBack} />
    </EmptyState>
  );
}

function GroupPreview({ code, preview: { name, memberCount, isFull, groupId } }) {
  const { t } = useTranslation();
  const { showGroup } = useReturnToTab();
  const join = useJoinGroup();

  if (groupId) {
    return (
      <EmptyState icon="people" title={name} message={t('invite.group.alreadyMember')}>
        <Button label={t('invite.group.open')} onPress={() => showGroup(groupId)} />
      </EmptyState>
    );
  }
  if (isFull) return <Refusal icon="people" title={name} message={t('errors.group_full')} />;

  const members = t('groups.memberCount', { count: memberCount });
  return (
    <EmptyState icon="people" title={name} message={t('invite.group.message', { members })}>
      <InviteAnswer
        acceptLabel={t('invite.group.join')}
        onAccept={async () => showGroup((await join.mutateAsync(code)).id)}
      />
    </EmptyState>
  );
}

export function GroupInvite({ code }) {
  const { t } = useTranslation();
  const query = useGroupPreview(code);

  if (query.error instanceof ApiError && query.error.status < 500) {
    const message = getErrorMessage(query.error);
    return <Refusal icon="link" title={t('invite.group.unavailable')} message={message} />;
  }
  return (
    <QueryContent query={query}>
      {(preview) => <GroupPreview code={code} preview={preview} />}
    </QueryContent>
  );
}
