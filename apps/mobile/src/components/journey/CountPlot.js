import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polyline, Rect } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';

const HEIGHT = 96;
const TOP_MARGIN = 4;
const MIN_BAR_HEIGHT = 4;
const BAR_WIDTH_RATIO = 0.66;

const BARS = {
  completed: { color: 'ring', opacity: 0.9 },
  pending: { color: 'ring', opacity: 0.4 },
  frozen: { color: 'frozen', opacity: 0.5 },
  missed: { color: 'error', opacity: 0.4 },
  upcoming: { color: 'divider', opacity: 1 },
};

/** The dashed line that stands for the goal, in the plot and in its legend. */
export function GoalLine({ points }) {
  const { colors } = useTheme();
  return (
    <Polyline
      points={points}
      fill="none"
      stroke={colors.text}
      strokeWidth={1.5}
      strokeDasharray="4 4"
    />
  );
}

/** A bar for each day's count under the line of goals. Time runs in the reading direction. */
export function CountPlot({ days }) {
  const { colors, direction } = useTheme();
  const [width, setWidth] = useState(0);
  const maxValue = Math.max(...days.flatMap(({ count, goal }) => [count, goal]));
  const slotWidth = width / days.length;
  const barWidth = slotWidth * BAR_WIDTH_RATIO;
  const getHeight = (value) => (value / maxValue) * (HEIGHT - TOP_MARGIN);
  const getCenter = (index) =>
    ((direction === 'rtl' ? days.length - 1 - index : index) + 0.5) * slotWidth;

  function renderBar({ date, count, status }, index) {
    const height = Math.max(getHeight(count), MIN_BAR_HEIGHT);
    return (
      <Rect
        key={date}
        testID="count-bar"
        x={getCenter(index) - barWidth / 2}
        y={HEIGHT - height}
        width={barWidth}
        height={height}
        rx={Math.min(4, height / 2)}
        fill={colors[BARS[status].color]}
        opacity={BARS[status].opacity}
      />
    );
  }

  const goalPoints = days.map(({ goal }, index) => [getCenter(index), HEIGHT - getHeight(goal)]);
  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)} style={styles.plot}>
      <Svg width="100%" height={HEIGHT}>
        {days.map(renderBar)}
        <GoalLine points={goalPoints.join(' ')} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { height: HEIGHT },
});
