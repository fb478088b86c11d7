import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { sortPlans } from '../../domain/plans';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePlans } from '../../hooks/useSubscription';
import { Banner, Button, LoadingState } from '../common';
import { PaywallFrame } from './PaywallFrame';
import { PlanList } from './PlanList';
import { PurchaseButton } from './PurchaseButton';

/** The Paywall of a user without Premium. */
export function PremiumOffer({ checkout }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const plansQuery = usePlans();
  const [selectedId, setSelectedId] = useState(null);
  const plans = sortPlans(plansQuery.data ?? []);
  const selectedPlan = plans.find(({ id }) => id === selectedId) ?? plans[0];

  function renderPlans() {
    if (checkout.isUnconfirmed) return null;
    if (plansQuery.isPending) return <LoadingState />;
    if (!selectedPlan) {
      const state = isOnline ? 'storeUnavailable' : 'offline';
      return (
        <Banner
          icon={isOnline ? 'storefront-outline' : 'cloud-offline-outline'}
          title={t(`premium.${state}.title`)}
          message={t(`premium.${state}.message`)}
        />
      );
    }
    return (
      <PlanList
        plans={plans}
        selectedPlan={selectedPlan}
        disabled={checkout.operation !== null}
        onSelect={setSelectedId}
      />
    );
  }

  function renderAction() {
    const retryProps = { variant: 'tint', label: t('common.retry') };
    if (checkout.isUnconfirmed) {
      const isRetrying = checkout.operation === 'retry';
      return <Button {...retryProps} isLoading={isRetrying} onPress={checkout.retry} />;
    }
    if (selectedPlan) return <PurchaseButton plan={selectedPlan} checkout={checkout} />;
    return !plansQuery.isPending && <Button {...retryProps} onPress={plansQuery.refetch} />;
  }

  return (
    <PaywallFrame message={t('premium.offerMessage')} checkout={checkout} action={renderAction()}>
      {renderPlans()}
    </PaywallFrame>
  );
}
