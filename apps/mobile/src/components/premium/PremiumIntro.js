import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../styles';
import { BenefitList, Intro, Sun } from '../common';

const BENEFIT_ICONS = {
  groups: 'people-outline',
  appLock: 'lock-closed-outline',
  freeze: 'snow-outline',
};
const MIN_TALL_SCREEN_HEIGHT = 820;

/**
 * To keep both plans in view, a short screen omits the sun, or beside a notice the benefits.
 * Large text scrolls in any case, so a notice then changes nothing above it.
 */
export function PremiumIntro({ message, hasNotice, children }) {
  const { t } = useTranslation();
  const isTall = useWindowDimensions().height >= MIN_TALL_SCREEN_HEIGHT;
  const isLargeText = useIsLargeText();
  const hasBenefits = isTall || isLargeText || !hasNotice;
  const hasSun = !isLargeText && (isTall || hasNotice);
  const benefits = Object.entries(BENEFIT_ICONS).map(([name, icon]) => ({
    icon,
    title: t(`premium.benefits.${name}.title`),
    caption: t(`premium.benefits.${name}.caption`),
  }));

  return (
    <View>
      {hasSun && (
        <View style={styles.sun}>
          <Sun size={96} />
        </View>
      )}
      <Intro isCentered title={t('premium.title')} message={message} />
      {children && <View style={styles.children}>{children}</View>}
      {hasBenefits && <BenefitList benefits={benefits} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // The sun extends into the header's empty centre.
  sun: { marginTop: -spacing.xxs, marginBottom: spacing.xxs },
  children: { marginVertical: spacing.xs },
});
