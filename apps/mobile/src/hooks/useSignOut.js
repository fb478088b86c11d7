import { useEffect, useRef, useState } from 'react';

import { useServices } from '../context/ServicesContext';
import { useUser } from '../context/UserContext';
import { useAction } from './useAction';
import { useIsOnline } from './useIsOnline';
import { useJourney } from './useJourney';
import { useReminders } from './useReminders';

const UPLOAD_TIMEOUT_MS = 4_000;

function waitWithTimeout(promise, timeoutMs) {
  let timer;
  const timeout = new Promise((resolve) => (timer = setTimeout(resolve, timeoutMs)));
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}

/**
 * Returns the sign-out action, and `unsentKinds`: what could not be uploaded, as 'taps' and
 * 'reminders'. A run that leaves some unsent stops there, and the next run signs out regardless.
 * Unmounting during the upload cancels the sign-out.
 */
export function useSignOut() {
  const { auth } = useServices();
  const { journey, reminders } = useUser();
  const isOnline = useIsOnline();
  const hasPendingTaps = useJourney((state) => state.hasPendingTaps);
  const { isDirty } = useReminders();
  const [didUploadFail, setDidUploadFail] = useState(false);
  const isMounted = useRef(false);
  const canUpload = isOnline && !didUploadFail;
  const hasUnsentData = () => journey.getState().hasPendingTaps || reminders.getState().isDirty;

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  const action = useAction(async () => {
    if (canUpload && hasUnsentData()) {
      await waitWithTimeout(Promise.all([journey.sync(), reminders.sync()]), UPLOAD_TIMEOUT_MS);
      if (hasUnsentData()) return setDidUploadFail(true);
    }
    return isMounted.current && auth.signOut();
  });

  const pendingKinds = [hasPendingTaps && 'taps', isDirty && 'reminders'].filter(Boolean);
  return { ...action, unsentKinds: canUpload ? [] : pendingKinds };
}
