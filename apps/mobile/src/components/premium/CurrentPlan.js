import { useTranslation } from 'react-i18next';

import { useOpenStoreSubscriptions } from '../../hooks/useSubscription';
import { Button, ListCard, ListRow, Text } from '../common';
import { PaywallFrame } from './PaywallFrame';

/** The Paywall of a user who has Premium already. `summary` is the result of `usePlanSummary`. */
export function CurrentPlan({ summary, checkout }) {
  const { t } = useTranslation();
  const openStoreSubscriptions = useOpenStoreSubscriptions();

  const action = (
    <>
      <Button label={t('premium.manage')} onPress={openStoreSubscriptions} />
      <Text variant="caption" color="textSecondary" isCentered>
        {t('premium.manageHint')}
      </Text>
    </>
  );
  const currentPlan = (
    <ListCard>
      <ListRow icon="checkmark" tone="done" {...summary} />
    </ListCard>
  );

  return (
    <PaywallFrame
      message={t('premium.activeMessage')}
      checkout={checkout}
      currentPlan={currentPlan}
      action={action}
    />
  );
}
