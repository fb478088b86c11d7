import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { useFormat } from '../../hooks/useFormat';
import { useJourney } from '../../hooks/useJourney';
import { radii } from '../../styles';
import { ProgressRing, Text } from '../common';
import { SunDisc } from './SunDisc';

function CountText({ dialSize, color }) {
  const { formatNumber } = useFormat();
  const countText = formatNumber(useJourney((journey) => journey.count));
  // 80 points at the usual size, and smaller once the digits would no longer fit the disc.
  const fontSize = dialSize * Math.min(0.28, 1.1 / countText.length);

  return (
    <Text
      testID="count"
      variant="display"
      color={color}
      allowFontScaling={false}
      style={[styles.count, { fontSize, lineHeight: fontSize * 1.2 }]}
    >
      {countText}
    </Text>
  );
}

function GoalRing({ size, children }) {
  const progress = useJourney(({ count, goal }) => Math.min(count / goal, 1));
  return (
    <ProgressRing progress={progress} size={size} thickness={size * 0.042}>
      {children}
    </ProgressRing>
  );
}

/** The ring, the sun and the count. Only the parts that a tap changes select the count. */
export function Dial({ size }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const goal = useJourney((journey) => journey.goal);
  const isCompleted = useJourney((journey) => journey.isCompleted);
  const color = isCompleted ? 'onAccent' : 'text';

  return (
    <View style={[styles.dial, isCompleted && { boxShadow: colors.sunGlow }]}>
      <GoalRing size={size}>
        <SunDisc size={size * 0.85} isFull={isCompleted}>
          <CountText dialSize={size} color={color} />
          <Text
            variant={size > 220 ? 'bodyStrong' : 'labelStrong'}
            color={color}
            isCentered
            maxFontSizeMultiplier={1.2}
            style={{ maxWidth: size * 0.66 }}
          >
            {t(isCompleted ? 'home.goalComplete' : 'home.ofGoal', { goal })}
          </Text>
        </SunDisc>
      </GoalRing>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { borderRadius: radii.round },
  count: { fontVariant: ['tabular-nums'] },
});
