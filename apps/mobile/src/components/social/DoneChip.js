import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../common';

/** Hidden from screen readers, since the label of its row includes the status. */
export function DoneChip() {
  const { t } = useTranslation();
  return (
    <View aria-hidden>
      <Chip icon="checkmark-circle" tone="done" label={t('social.done')} />
    </View>
  );
}
