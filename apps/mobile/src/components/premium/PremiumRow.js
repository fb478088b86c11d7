import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { usePlanSummary } from '../../hooks/useSubscription';
import { ListRow } from '../common';

export function PremiumRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const summary = usePlanSummary();

  return (
    <ListRow
      icon="sunny-outline"
      title={summary?.title ?? t('premium.title')}
      caption={summary?.caption ?? t('premium.rowCaption')}
      onPress={() => navigation.navigate('Paywall')}
    />
  );
}
