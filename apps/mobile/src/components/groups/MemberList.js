import { useState } from 'react';

import { useUser } from '../../context/UserContext';
import { ListCard } from '../common';
import { MemberMenu } from './MemberMenu';
import { MemberRow } from './MemberRow';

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
            onSelect={isSelf(member) || isOffline ? undefined : setSelectedMember}
          />
        ))}
      </ListCard>
      {selectedMember && (
        <MemberMenu group={group} member={selectedMember} onClose={() => setSelectedMember(null)} />
      )}
    </>
  );
}
