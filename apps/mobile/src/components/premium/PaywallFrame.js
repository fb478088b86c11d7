import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCheckoutNotice } from '../../hooks/useCheckoutNotice';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../styles';
import { BackHeader, Banner, Button, LegalLinks, Screen } from '../common';
import { PremiumIntro } from './PremiumIntro';

/** `currentPlan` goes above the benefits, and the children below them. */
export function PaywallFrame({ message, checkout, currentPlan, action, children }) {
  const { t } = useTranslation();
  const notice = useCheckoutNotice(checkout);
  // With large text the footer scrolls, so Restore moves next to the notice that shows its result.
  const isRestoreInFooter = useIsLargeText();

  const restoreButton = (
    <Button
      isCompact
      variant="link"
      label={t('premium.restore')}
      isLoading={checkout.operation === 'restore'}
      disabled={checkout.operation === 'purchase'}
      onPress={checkout.restore}
    />
  );
  const header = <BackHeader isModal>{!isRestoreInFooter && restoreButton}</BackHeader>;
  const footer = (
    <>
      {notice && <Banner {...notice} />}
      {action}
      {isRestoreInFooter && restoreButton}
      <View style={styles.links}>
        <LegalLinks />
      </View>
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <PremiumIntro message={message} hasNotice={Boolean(notice)}>
        {currentPlan}
      </PremiumIntro>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The links' touch targets already include this space.
  links: { marginTop: -spacing.sm, marginBottom: -spacing.sm },
});
