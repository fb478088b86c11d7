import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUser } from '../../context/UserContext';
import { ListCard, Text } from '../common';
import { Avatar } from '../social/Avatar';
import { DoneChip } from '../social/DoneChip';
import { PersonRow } from '../social/PersonRow';
import { MemberMenu } from './MemberMenu';

function MemberRow({ member, isSelf, onPress }) {
  const { t } = useTranslation();
  const name = isSelf ? t('groups.you') : member.displayName;
  const role = member.role === 'owner' ? t('groups.owner') : undefined;

  return (
    <PersonRow
      name={name}
      leading={<Avatar name={member.displayName} />}
      detail={role}
      onPress={onPress}
    >
      {member.isCompleted ? (
        <DoneChip />
      ) : (
        <Text variant="label" color="textSecondary">
          {t('social.notYet')}
        </Text>
      )}
    </PersonRow>
  );
}

/** The user first, then the others in the server's order, which is by name. */
export function MemberList({ group, isOffline }) {
  const { userId } = useUser();
  const [selectedMember, setSelectedMember] = useState(null);
  const isSelf = (member) => member.id === userId;
  const members = [...group.members].sort((first, second) => isSelf(second) - isSelf(first));

  return (
    <>
      <ListCard>
        {members.map((member) => (
          <MemberRow
            key={member.id}
            member={member}
            isSelf={isSelf(member)}
            onPress={isSelf(member) || isOffline ? undefined : () => setSelectedMember(member)}
          />
        ))}
      </ListCard>
      {selectedMember && (
        <MemberMenu group={group} member={selectedMember} onClose={() => setSelectedMember(null)} />
      )}
    </>
  );
}
