import { useTranslation } from 'react-i18next';

import { useDayHeading } from '../../hooks/useDayHeading';
import { TitleHeader } from '../common';
import { AddCountButton } from './AddCountButton';
import { StreakChips } from './StreakChips';

export function HomeHeader() {
  const { t } = useTranslation();
  const { title, phaseName } = useDayHeading();
  const titleProps = {
    color: 'accent',
    allowFontScaling: false,
    // DayHeading is inside the counter's button, where a screen reader cannot reach it.
    'aria-label': t('home.headingLabel', { title, phaseName }),
  };

  return (
    <TitleHeader title={t('common.appName')} titleProps={titleProps}>
      <StreakChips />
      <AddCountButton />
    </TitleHeader>
  );
}
