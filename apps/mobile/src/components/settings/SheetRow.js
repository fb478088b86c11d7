import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../context/ToastContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { ListRow } from '../common';

/**
 * A row that opens `renderSheet(onClose)`. Offline, a row with `needsConnection` explains itself
 * instead. It is not disabled, which would fade the cached value that it shows.
 */
export function SheetRow({ renderSheet, needsConnection, ...rowProps }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const [isOpen, setIsOpen] = useState(false);

  function openSheet() {
    if (needsConnection && !isOnline) showToast(t('settings.needsConnection'));
    else setIsOpen(true);
  }

  return (
    <>
      <ListRow {...rowProps} onPress={openSheet} />
      {isOpen && renderSheet(() => setIsOpen(false))}
    </>
  );
}
