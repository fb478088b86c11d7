import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { useFormat } from '../../hooks/useFormat';
import { useJourney } from '../../hooks/useJourney';
import { radii } from '../../styles';
import { ProgressRing, Text } from '../common';
import { SunDisc } from './SunDisc';

const MIN_SIZE = 164;
const MAX_SIZE = 300;

function Dial({ size }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber } = useFormat();
  const count = useJourney((journey) => journey.count);
  const goal = useJourney((journey) => journey.goal);
  const isCompleted = count >= goal;
  const color = isCompleted ? 'onAccent' : 'text';
  const countText = formatNumber(count);
  // 80 points at the usual size, and smaller once the digits would no longer fit the disc.
  const fontSize = size * Math.min(0.28, 1.1 / countText.length);

  return (
    <View style={[styles.dial, isCompleted && { boxShadow: colors.sunGlow }]}>
      <ProgressRing progress={count / goal} size={size} thickness={size * 0.042}>
        <SunDisc size={size * 0.85} progress={count / goal}>
          <Text
            testID="count"
            variant="display"
            color={color}
            allowFontScaling={false}
            style={[styles.count, { fontSize, lineHeight: fontSize * 1.2 }]}
          >
            {countText}
          </Text>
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
      </ProgressRing>
    </View>
  );
}

/** Today's count against its goal, as large as the space that is left allows. */
export function Counter() {
  const [size, setSize] = useState(null);

  function fitSize({ nativeEvent: { layout } }) {
    // A hidden tab reports an empty layout.
    if (layout.height > 0) setSize(Math.floor(Math.min(layout.width, layout.height, MAX_SIZE)));
  }

  return (
    <View onLayout={fitSize} style={styles.area}>
      <View style={[StyleSheet.absoluteFill, styles.centered]}>
        <Dial size={size ?? MIN_SIZE} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, minHeight: MIN_SIZE },
  centered: { alignItems: 'center', justifyContent: 'center' },
  dial: { borderRadius: radii.round },
  count: { fontVariant: ['tabular-nums'] },
});
