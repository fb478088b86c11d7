import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useCheckoutNotice } from '../../hooks/useCheckoutNotice';
import { spacing } from '../../styles';
import { BackHeader, Banner, Button, LegalLinks, Screen } from '../common';
import { PremiumIntro } from './PremiumIntro';

/** With larger text a fixed footer would cover the plans, so it scrolls with them. */
const MAX_FIXED_FOOTER_FONT_SCALE = 1.3;

export function PaywallFrame({ message, checkout, action, children }) {
  const { t } = useTranslation();
  const notice = useCheckoutNotice(checkout);
  const isFooterFixed = useWindowDimensions().fontScale <= MAX_FIXED_FOOTER_FONT_SCALE;

  const header = (
    <BackHeader isModal>
      <Button
        isCompact
        variant="link"
        label={t('premium.restore')}
        isLoading={checkout.operation === 'restore'}
        disabled={checkout.operation === 'purchase'}
        onPress={checkout.restore}
      />
    </BackHeader>
  );
  const footer = (
    <>
      {notice && <Banner {...notice} />}
      {action}
      <View style={styles.links}>
        <LegalLinks />
      </View>
    </>
  );

  return (
    <Screen header={header} footer={isFooterFixed && footer}>
      <PremiumIntro message={message} hasNotice={Boolean(notice)} />
      {children}
      {!isFooterFixed && footer}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The links' touch targets already include this space.
  links: { marginTop: -spacing.md, marginBottom: -spacing.sm, paddingTop: spacing.xxs },
});
