import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../locales/errorMessage';
import { spacing } from '../../styles';
import { Button } from './Button';
import { ErrorText } from './ErrorText';
import { Text } from './Text';

/** The content of a Sheet that asks before an action. `isLoading` and `error` are the action's. */
export function Confirmation({
  message,
  confirmLabel,
  isDestructive = true,
  isLoading,
  error,
  onConfirm,
  onCancel,
  children,
}) {
  const { t } = useTranslation();
  return (
    <>
      <Text color="textSecondary" style={{ marginBottom: spacing.xxs }}>
        {message}
      </Text>
      {children}
      <ErrorText message={error && getErrorMessage(error)} />
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button variant="quiet" label={t('common.cancel')} onPress={onCancel} />
    </>
  );
}
