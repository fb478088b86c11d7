import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../locales/errorMessage';
import { useAnnouncement } from './useAnnouncement';

const NOTICES = {
  unconfirmed: { icon: 'cloud-upload-outline' },
  pending: { icon: 'hourglass-outline' },
  cancelled: { icon: 'information-circle-outline' },
  alreadyOwned: { icon: 'information-circle-outline' },
  nothingToRestore: { icon: 'information-circle-outline' },
  restored: { icon: 'checkmark-circle', tone: 'done' },
  failed: { icon: 'alert-circle', tone: 'error' },
  unavailable: { icon: 'alert-circle', tone: 'error' },
};

function getNotice({ isUnconfirmed, outcome, error }, t) {
  if (error) return { ...NOTICES.failed, message: getErrorMessage(error) };
  const name = isUnconfirmed ? 'unconfirmed' : outcome;
  return NOTICES[name] && { ...NOTICES[name], message: t(`premium.notices.${name}`) };
}

/** Returns the props of a Banner that says how the last operation of `useCheckout` ended, if any. */
export function useCheckoutNotice(checkout) {
  const { t } = useTranslation();
  const notice = getNotice(checkout, t);
  useAnnouncement(notice?.message);
  return notice;
}
