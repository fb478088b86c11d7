import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { BenefitList, Intro, Sun } from '../common';

const BENEFIT_ICONS = {
  groups: 'people-outline',
  appLock: 'lock-closed-outline',
  freeze: 'snow-outline',
};
/** A shorter screen drops the sun, so that both plans are visible without scrolling. */
const MIN_HEIGHT_WITH_SUN = 780;

export function PremiumIntro({ message }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const benefits = Object.entries(BENEFIT_ICONS).map(([name, icon]) => ({
    icon,
    title: t(`premium.benefits.${name}.title`),
    caption: t(`premium.benefits.${name}.caption`),
  }));

  return (
    <View>
      {height >= MIN_HEIGHT_WITH_SUN && <Sun size={116} />}
      <Intro isCentered title={t('premium.title')} message={message} />
      <BenefitList benefits={benefits} />
    </View>
  );
}
