import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useServices } from '../context/ServicesContext';
import { useUser } from '../context/UserContext';
import { getToday } from '../domain/calendar';
import { BillingError } from '../services/adapters/billing';
import { ACCOUNT_KEY, useAccount } from './useAccount';
import { useAction } from './useAction';
import { useFormat } from './useFormat';
import { useJourney } from './useJourney';
import { useOpenUrl } from './useOpenUrl';
import { useStore } from './useStore';

const PLANS_KEY = ['plans'];
const STORE_SUBSCRIPTIONS_URL =
  Platform.OS === 'android'
    ? 'https://play.google.com/store/account/subscriptions'
    : 'https://apps.apple.com/account/subscriptions';

/** The store's plans. Prices and trial eligibility can change at any time, so none is cached. */
export function usePlans() {
  const { billing } = useServices();
  return useQuery({
    queryKey: PLANS_KEY,
    queryFn: () => billing.getPlans(),
    gcTime: 0,
    retry: false,
    networkMode: 'always',
    refetchOnReconnect: true,
    meta: { isPersisted: false },
  });
}

/** Returns `{title, caption}` with the plan and its end date, or null without Premium. */
export function usePlanSummary() {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const queryClient = useQueryClient();
  const entitlement = useAccount().data?.entitlement;
  const expiresAt = useJourney((journey) => journey.premiumExpiresAt);
  const calendar = useJourney((journey) => journey.calendar);
  const isAccountCurrent = (entitlement ? Date.parse(entitlement.expiresAt) : null) === expiresAt;

  useEffect(() => {
    if (!isAccountCurrent) queryClient.invalidateQueries({ queryKey: ACCOUNT_KEY });
  }, [isAccountCurrent, expiresAt, queryClient]);

  if (expiresAt === null) return null;
  const date = formatDate(getToday(calendar, expiresAt), 'long');
  const isTrial = isAccountCurrent && entitlement.inTrial;
  return {
    title: entitlement ? t(`premium.plans.${entitlement.productId}.title`) : t('premium.title'),
    caption: t(isTrial ? 'premium.trialUntil' : 'premium.activeUntil', { date }),
  };
}

/** Returns a function that opens the store's page for changing or cancelling the subscription. */
export function useOpenStoreSubscriptions() {
  const openUrl = useOpenUrl();
  return () => openUrl(STORE_SUBSCRIPTIONS_URL);
}

/**
 * Runs one store operation at a time. `operation` names the one in progress. `outcome` is the last
 * one's BillingError code, 'purchased', 'restored' or 'nothingToRestore'; any other failure is in
 * `error`. `isUnconfirmed` is true while the server has not answered a purchase or restore.
 */
export function useCheckout() {
  const { subscription } = useUser();
  const [lastOperation, setLastOperation] = useState(null);
  const [outcome, setOutcome] = useState(null);
  const isUnconfirmed = useStore(subscription, (record) =>
    Boolean(record?.queue.some(({ keepHolder }) => !keepHolder)),
  );

  const { run, isPending, error } = useAction(async (operation, getOutcome) => {
    setLastOperation(operation);
    setOutcome(null);
    try {
      setOutcome(await getOutcome());
    } catch (storeError) {
      if (!(storeError instanceof BillingError)) throw storeError;
      setOutcome(storeError.code);
    }
  });

  return {
    operation: isPending ? lastOperation : null,
    outcome,
    error,
    isUnconfirmed: isUnconfirmed && (!isPending || lastOperation === 'retry'),
    purchase: (planId) =>
      run('purchase', () => subscription.purchase(planId).then(() => 'purchased')),
    restore: () =>
      run('restore', async () =>
        (await subscription.restore()) ? 'restored' : 'nothingToRestore',
      ),
    retry: () => run('retry', subscription.refresh),
  };
}
