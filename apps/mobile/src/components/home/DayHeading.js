import { View } from 'react-native';

import { useDayHeading } from '../../hooks/useDayHeading';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Text } from '../common';

// Above this scale, the heading would push the counter off a small screen.
const MAX_FONT_SCALE = 1.4;

export function DayHeading() {
  const { title, phaseName, motto } = useDayHeading();
  const isLargeText = useIsLargeText();

  return (
    <View>
      <Text variant="heading" isCentered maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {title}
      </Text>
      <Text variant="label" color="textSecondary" isCentered maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {isLargeText ? phaseName : motto}
      </Text>
    </View>
  );
}
