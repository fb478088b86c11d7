import { useTranslation } from 'react-i18next';

import { Chip } from '../common';

export function DoneChip() {
  const { t } = useTranslation();
  return <Chip icon="checkmark-circle" tone="done" label={t('social.done')} />;
}
