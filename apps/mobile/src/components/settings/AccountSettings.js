import { useTranslation } from 'react-i18next';

import { ListCard } from '../common';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { SheetRow } from './SheetRow';
import { SignOutSheet } from './SignOutSheet';

export function AccountSettings() {
  const { t } = useTranslation();

  return (
    <ListCard title={t('settings.sections.account')}>
      <SheetRow
        icon="log-out-outline"
        title={t('common.signOut')}
        renderSheet={(onClose) => <SignOutSheet onClose={onClose} />}
      />
      <SheetRow
        icon="trash-outline"
        tone="error"
        title={t('settings.deletion.row')}
        needsConnection
        renderSheet={(onClose) => <DeleteAccountSheet onClose={onClose} />}
      />
    </ListCard>
  );
}
