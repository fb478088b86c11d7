import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useScrollToFocusedInput } from '../../hooks/useScrollToFocusedInput';
import { motion, radii, spacing } from '../../styles';
import { IconButton } from './IconButton';
import { Text } from './Text';

const RISE_ANIMATION = {
  animationName: { from: { transform: [{ translateY: 80 }] } },
  animationDuration: motion.longMs,
  animationTimingFunction: 'ease-out',
};

/**
 * A bottom sheet, shown while it is mounted. iOS cannot present one modal while it dismisses
 * another, so a flow of several steps keeps one Sheet and changes its title and children.
 * Set `isList` when the children include their own list: the sheet is then full height.
 */
export function Sheet({ title, onClose, isList, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const panelStyle = { backgroundColor: colors.card, paddingBottom: insets.bottom };
  const scrollProps = useScrollToFocusedInput();
  // A screen reader reads the first title itself, but says nothing when the step changes.
  const [firstTitle] = useState(title);
  useAnnouncement(title !== firstTitle && title);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.overlay, { backgroundColor: colors.scrim }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={{ flexGrow: isList ? 0 : 1, height: insets.top + spacing.xl }}
        />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            panelStyle,
            isList && styles.fill,
            !isMotionReduced && RISE_ANIMATION,
          ]}
        >
          <View style={styles.header}>
            <Text role="heading" variant="heading" maxFontSizeMultiplier={1.5} style={styles.fill}>
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          {isList ? (
            <View style={[styles.content, styles.fill]}>{children}</View>
          ) : (
            <ScrollView
              contentContainerStyle={styles.content}
              keyboardShouldPersistTaps="handled"
              {...scrollProps}
            >
              {children}
            </ScrollView>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1 },
  fill: { flex: 1 },
  panel: { flexShrink: 1, borderTopStartRadius: radii.sheet, borderTopEndRadius: radii.sheet },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
    paddingTop: spacing.sm,
  },
  content: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.xs },
});
