import { memo, useDeferredValue } from 'react';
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

const RingAndSun = memo(function RingAndSun({ size, progress }) {
  return (
    <ProgressRing progress={progress} size={size} thickness={size * 0.042}>
      <SunDisc size={size * 0.85} progress={progress} />
    </ProgressRing>
  );
});

/** The picture costs more to draw than the count, so it follows a tap without delaying the count. */
function GoalProgress({ size }) {
  const progress = useJourney(({ count, goal }) => Math.min(count / goal, 1));
  const deferredProgress = useDeferredValue(progress);
  // The text's colour changes at the goal, and needs its background in the same frame.
  const isCrossingGoal = Math.max(progress, deferredProgress) === 1;
  return <RingAndSun size={size} progress={isCrossingGoal ? progress : deferredProgress} />;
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
      <GoalProgress size={size} />
      <View style={[StyleSheet.absoluteFill, styles.centered]}>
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
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { borderRadius: radii.round },
  centered: { alignItems: 'center', justifyContent: 'center' },
  count: { fontVariant: ['tabular-nums'] },
});
