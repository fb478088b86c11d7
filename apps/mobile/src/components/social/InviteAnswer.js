import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAction } from '../../hooks/useAction';
import { getErrorMessage } from '../../locales/errorMessage';
import { Button, ErrorText } from '../common';

/** The buttons that accept an invite, with the async `onAccept`, or put it aside. */
export function InviteAnswer({ acceptLabel, onAccept }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { run, isPending, error } = useAction(onAccept);

  return (
    <>
      <ErrorText message={error && getErrorMessage(error)} />
      <Button label={acceptLabel} isLoading={isPending} onPress={run} />
      <Button variant="quiet" label={t('common.notNow')} onPress={navigation.goBack} />
    </>
  );
}
