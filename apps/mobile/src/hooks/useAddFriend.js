import { useTranslation } from 'react-i18next';

import { useToast } from '../context/ToastContext';
import { useSendFriendRequest } from './useCircle';

/** Returns an async function that sends a request to a friend code, and then calls `onSent`. */
export function useAddFriend(onSent) {
  const { t } = useTranslation();
  const showToast = useToast();
  const request = useSendFriendRequest();

  return async (friendCode) => {
    const { status, displayName: name } = await request.mutateAsync(friendCode);
    onSent();
    showToast(t(`circle.request.${status}`, { name }));
  };
}
