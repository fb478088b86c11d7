import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useUpdateAccount } from '../../hooks/useAccount';
import { getErrorMessage } from '../../locales/errorMessage';
import { Button, Confirmation, Sheet } from '../common';
import { DisplayNameField } from '../profile/DisplayNameField';

export function ProfileSheet({ account, onClose }) {
  const { t } = useTranslation();
  const { mutateAsync } = useUpdateAccount();
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { displayName: account.displayName },
  });
  const { isDirty, isSubmitting } = formState;
  const [isAskingToDiscard, setIsAskingToDiscard] = useState(false);
  const keepEditing = () => setIsAskingToDiscard(false);

  const saveName = handleSubmit(async ({ displayName }) => {
    try {
      if (isDirty) await mutateAsync({ displayName });
      onClose();
    } catch (error) {
      setError('displayName', { message: getErrorMessage(error) });
    }
  });

  if (isAskingToDiscard) {
    return (
      <Sheet title={t('settings.profile.discardTitle')} onClose={keepEditing}>
        <Confirmation
          message={t('settings.profile.discardMessage')}
          confirmLabel={t('settings.profile.discard')}
          onConfirm={onClose}
          onCancel={keepEditing}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={t('settings.profile.title')}
      onClose={isDirty ? () => setIsAskingToDiscard(!isSubmitting) : onClose}
    >
      <DisplayNameField control={control} autoFocus onSubmitEditing={() => saveName()} />
      <Button label={t('common.save')} isLoading={isSubmitting} onPress={saveName} />
    </Sheet>
  );
}
