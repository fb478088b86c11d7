import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** Stands in for content that could not be loaded. */
export function ErrorState({ isOffline, isRetrying, onRetry }) {
  const { t } = useTranslation();
  const state = isOffline ? 'offline' : 'failed';
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'partly-sunny-outline'}
      title={t(`states.${state}.title`)}
      message={t(`states.${state}.message`)}
    >
      <Button variant="tint" label={t('common.retry')} isLoading={isRetrying} onPress={onRetry} />
    </EmptyState>
  );
}
