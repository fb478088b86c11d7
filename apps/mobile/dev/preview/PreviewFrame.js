import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

/** Gives the browser preview a phone's width and the app's layout direction. */
export function PreviewFrame({ direction, children }) {
  useEffect(() => {
    // Modals render outside this view, and take their direction from the document.
    document.documentElement.dir = direction;
  }, [direction]);

  return (
    <View dir={direction} style={styles.frame}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, width: '100%', maxWidth: 430, alignSelf: 'center', overflow: 'hidden' },
});
