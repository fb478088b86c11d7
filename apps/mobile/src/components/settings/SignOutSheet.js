import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useSignOut } from '../../hooks/useSignOut';
import { Confirmation, Sheet } from '../common';

export function SignOutSheet({ onClose }) {
  const { t } = useTranslation();
  const { run, isPending, error, unsentKinds } = useSignOut();
  const warning = unsentKinds.map((kind) => t(`settings.signOut.unsent.${kind}`)).join('\n\n');
  useAnnouncement(warning);

  return (
    <Sheet
      title={t(warning ? 'settings.signOut.unsent.title' : 'settings.signOut.title')}
      onClose={onClose}
    >
      <Confirmation
        message={warning || t('settings.signOut.message')}
        confirmLabel={t(warning ? 'settings.signOut.anyway' : 'common.signOut')}
        isLoading={isPending}
        error={error}
        onConfirm={run}
        onCancel={onClose}
      />
    </Sheet>
  );
}
