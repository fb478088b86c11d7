import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useOpenStoreSubscriptions } from '../../hooks/useSubscription';
import { Banner, Confirmation, Sheet } from '../common';

export function DeleteAccountSheet({ onClose }) {
  const { t } = useTranslation();
  const deletion = useAction(useServices().auth.deleteAccount);
  const openStoreSubscriptions = useOpenStoreSubscriptions();

  // A request that was sent cannot be cancelled, so the sheet stays until its outcome is known.
  function closeUnlessPending() {
    if (!deletion.isPending) onClose();
  }

  return (
    <Sheet title={t('settings.deletion.title')} onClose={closeUnlessPending}>
      <Confirmation
        message={t('settings.deletion.message')}
        confirmLabel={t('settings.deletion.confirm')}
        isLoading={deletion.isPending}
        error={deletion.error}
        onConfirm={deletion.run}
        onCancel={closeUnlessPending}
      >
        <Banner
          icon="card-outline"
          message={t('settings.deletion.billing')}
          action={{ label: t('settings.deletion.openStore'), onPress: openStoreSubscriptions }}
        />
      </Confirmation>
    </Sheet>
  );
}
