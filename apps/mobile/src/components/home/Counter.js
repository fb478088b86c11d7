import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Dial } from './Dial';

const MIN_SIZE = 164;
const MAX_SIZE = 300;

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
});
