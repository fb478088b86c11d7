import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUser } from '../../context/UserContext';
import { useAction } from '../../hooks/useAction';
import { getErrorMessage } from '../../locales/errorMessage';
import { ErrorText, ListCard, Text, ToggleRow } from '../common';
import { LockHeading } from './LockHeading';
import { SelectedApps } from './SelectedApps';

const STATUS_ICONS = { off: 'lock-open', locked: 'lock-closed', unlocked: 'sunny' };
const REFUSED_PICK_RESULTS = ['tooManyApps', 'protectedApp'];

/** The lock's current status, its switch and its apps. */
export function LockControls({ status, isEnabled, selection }) {
  const { t } = useTranslation();
  const { lock } = useUser();
  const [pickResult, setPickResult] = useState(null);
  const { run, error } = useAction((change) => {
    setPickResult(null);
    return change();
  });
  const refusalMessage = REFUSED_PICK_RESULTS.includes(pickResult) && t(`appLock.${pickResult}`);

  const pickApps = async () => setPickResult(await lock.pickApps());

  async function enableLock() {
    if (selection.count === 0) await pickApps();
    if (lock.getState().selection.count > 0) await lock.setEnabled(true);
  }

  return (
    <>
      <LockHeading
        icon={STATUS_ICONS[status]}
        title={t(`appLock.status.${status}.title`)}
        message={t(`appLock.status.${status}.message`)}
      />
      <ListCard>
        <ToggleRow
          icon="lock-closed-outline"
          title={t('appLock.switchTitle')}
          caption={t('appLock.switchCaption')}
          value={isEnabled}
          onValueChange={(isOn) => run(isOn ? enableLock : () => lock.setEnabled(false))}
        />
      </ListCard>
      <ErrorText message={error && getErrorMessage(error)} />
      <SelectedApps
        selection={selection}
        onPick={() => run(pickApps)}
        onRemove={(id) => run(() => lock.removeApp(id))}
      />
      <ErrorText message={refusalMessage} />
      <Text variant="caption" color="textSecondary" isCentered>
        {t('appLock.privacy')}
      </Text>
    </>
  );
}
