import { useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../context/ThemeContext';
import { ToastContext } from '../../context/ToastContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radii, spacing } from '../../styles';
import { Text } from './Text';

const DURATION_MS = 4000;
const TAB_BAR_CLEARANCE = 76;

/** Provides `useToast` to its children, and shows the latest message above them. */
export function ToastHost({ children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // An object, so that showing the same message again restarts the timer.
  const [toast, setToast] = useState(null);
  const showToast = useCallback((message) => setToast({ message }), []);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => setToast(null), DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View style={[styles.overlay, { bottom: insets.bottom + TAB_BAR_CLEARANCE }]}>
          <View role="status" style={[styles.toast, { backgroundColor: colors.text }]}>
            <Text variant="labelStrong" color="background" isCentered>
              {toast.message}
            </Text>
          </View>
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    start: spacing.md,
    end: spacing.md,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
});
