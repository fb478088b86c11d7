import { useTranslation } from 'react-i18next';

import { Button, Text } from '../common';

/** The button that buys `plan`, with the price and renewal terms that the stores require. */
export function PurchaseButton({ plan, checkout }) {
  const { t } = useTranslation();
  const price = t(`premium.plans.${plan.id}.price`, { price: plan.priceLabel });
  const offer = plan.trialDays > 0 ? 'trial' : 'paid';
  const values = { price, count: plan.trialDays };

  return (
    <>
      <Button
        label={t(`premium.offers.${offer}.button`, values)}
        isLoading={checkout.operation === 'purchase'}
        disabled={checkout.operation === 'restore'}
        onPress={() => checkout.purchase(plan.id)}
      />
      <Text variant="caption" color="textSecondary" isCentered>
        {t(`premium.offers.${offer}.terms`, values)}
      </Text>
    </>
  );
}
