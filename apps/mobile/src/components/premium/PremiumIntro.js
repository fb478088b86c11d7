import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { BenefitList, Intro, Sun } from '../common';

const BENEFIT_ICONS = {
  groups: 'people-outline',
  appLock: 'lock-closed-outline',
  freeze: 'snow-outline',
};
const MIN_TALL_SCREEN_HEIGHT = 820;

/** To keep both plans in view, a short screen omits the sun, or beside a notice the benefits. */
export function PremiumIntro({ message, hasNotice }) {
  const { t } = useTranslation();
  const isTall = useWindowDimensions().height >= MIN_TALL_SCREEN_HEIGHT;
  const benefits = Object.entries(BENEFIT_ICONS).map(([name, icon]) => ({
    icon,
    title: t(`premium.benefits.${name}.title`),
    caption: t(`premium.benefits.${name}.caption`),
  }));

  return (
    <View>
      {(isTall || hasNotice) && <Sun size={96} />}
      <Intro isCentered title={t('premium.title')} message={message} />
      {(isTall || !hasNotice) && <BenefitList benefits={benefits} />}
    </View>
  );
}
