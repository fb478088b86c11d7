import { useTranslation } from 'react-i18next';

import { useAccount } from '../../hooks/useAccount';
import { EmptyState, ListCard } from '../common';
import { CodeCard } from '../social/CodeCard';
import { FriendList } from './FriendList';
import { IncomingRequestRow } from './IncomingRequestRow';
import { OutgoingRequestRow } from './OutgoingRequestRow';

function RequestList({ requests, Row, isOffline }) {
  if (requests.length === 0) return null;
  return (
    <ListCard>
      {requests.map((request) => (
        <Row key={request.id} request={request} isOffline={isOffline} />
      ))}
    </ListCard>
  );
}

function OwnCodeCard() {
  const { data: account } = useAccount();
  if (!account) return null;
  const { displayName, friendCode, inviteUrl } = account;
  return <CodeCard kind="friend" name={displayName} code={friendCode} url={inviteUrl} />;
}

export function CircleContent({ circle, isOffline }) {
  const { t } = useTranslation();
  const { friends, incomingRequests, outgoingRequests } = circle;

  if (friends.length + incomingRequests.length + outgoingRequests.length === 0) {
    return (
      <EmptyState icon="heart" title={t('circle.empty.title')} message={t('circle.empty.message')}>
        <OwnCodeCard />
      </EmptyState>
    );
  }
  return (
    <>
      <RequestList requests={incomingRequests} Row={IncomingRequestRow} isOffline={isOffline} />
      {friends.length > 0 && <FriendList friends={friends} isOffline={isOffline} />}
      <RequestList requests={outgoingRequests} Row={OutgoingRequestRow} isOffline={isOffline} />
      <OwnCodeCard />
    </>
  );
}
