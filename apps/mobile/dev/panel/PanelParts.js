import { Pressable, StyleSheet, Text, View } from 'react-native';

import { useAction } from '../../src/hooks/useAction';

/** A titled group of PanelButtons, under an optional line of `status`. */
export function PanelSection({ title, status, children }) {
  return (
    <View style={styles.section}>
      <Text style={styles.title}>{title}</Text>
      {Boolean(status) && <Text style={styles.text}>{status}</Text>}
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

/** Runs `onPress`, which may be async, and shows its error. */
export function PanelButton({ label, onPress }) {
  const { run, error } = useAction(onPress);
  return (
    <Pressable role="button" onPress={() => run()} style={styles.button}>
      <Text style={styles.text}>{label}</Text>
      {error && <Text style={styles.error}>{error.response?.data?.message ?? error.message}</Text>}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6 },
  title: { color: '#F7BA53', fontWeight: '700' },
  text: { color: '#FFFFFF' },
  error: { color: '#FFA8A0' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  button: { maxWidth: '100%', padding: 12, borderRadius: 8, backgroundColor: '#3A3A3C' },
});
