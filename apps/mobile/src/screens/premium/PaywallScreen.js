import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CurrentPlan } from '../../components/premium/CurrentPlan';
import { PremiumOffer } from '../../components/premium/PremiumOffer';
import { useToast } from '../../context/ToastContext';
import { useCheckout, usePlanSummary } from '../../hooks/useSubscription';

export function PaywallScreen({ navigation }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const checkout = useCheckout();
  const summary = usePlanSummary();
  const isPremium = summary !== null;
  const [wasPremiumAtMount] = useState(isPremium);
  const hasGainedPremium = isPremium && !wasPremiumAtMount;

  useEffect(() => {
    if (!hasGainedPremium || !navigation.isFocused()) return;
    showToast(t('premium.unlocked'));
    navigation.goBack();
  }, [hasGainedPremium, navigation, showToast, t]);

  if (isPremium && wasPremiumAtMount) return <CurrentPlan summary={summary} checkout={checkout} />;
  return <PremiumOffer checkout={checkout} />;
}
