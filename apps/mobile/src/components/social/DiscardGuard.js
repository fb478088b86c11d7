import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Confirmation, Sheet } from '../common';

/** Asks before the user leaves a screen whose typed text is not saved. */
export function DiscardGuard({ isDirty }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaveAction, setLeaveAction] = useState(null);
  const closeSheet = () => setLeaveAction(null);
  usePreventRemove(isDirty, ({ data }) => setLeaveAction(data.action));

  function discardText() {
    closeSheet();
    navigation.dispatch(leaveAction);
  }

  if (!leaveAction) return null;
  return (
    <Sheet title={t('social.discard.title')} onClose={closeSheet}>
      <Confirmation
        message={t('social.discard.message')}
        confirmLabel={t('social.discard.confirm')}
        onConfirm={discardText}
        onCancel={closeSheet}
      />
    </Sheet>
  );
}
