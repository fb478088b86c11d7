import { useMemo, useState } from 'react';

import { useUser } from '../../context/UserContext';
import { useDeferredRows } from '../../hooks/useDeferredRows';
import { ListCard } from '../common';
import { MemberMenu } from './MemberMenu';
import { MemberRow } from './MemberRow';

/** The user first, then the others in the server's order, which is by name. */
export function MemberList({ group, isOffline }) {
  const { userId } = useUser();
  const [selectedMember, setSelectedMember] = useState(null);
  const isSelf = (member) => member.id === userId;
  const sortedMembers = useMemo(
    () => [...group.members].sort((a, b) => (b.id === userId) - (a.id === userId)),
    [group.members, userId],
  );
  const members = useDeferredRows(sortedMembers);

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
