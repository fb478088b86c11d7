import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../context/ThemeContext';
import { spacing } from '../../styles';
import { ScreenBackground } from './ScreenBackground';

/**
 * A screen's frame: a fixed header and footer around content that scrolls, clear of the system
 * bars and the keyboard. Set `isScrollable={false}` when the child is itself a list.
 */
export function Screen({ header, footer, isScrollable = true, onRefresh, isRefreshing, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const refreshControl = onRefresh && (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      tintColor={colors.accent}
      colors={[colors.ring]}
    />
  );

  return (
    <ScreenBackground>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header}
        {isScrollable ? (
          <ScrollView
            contentContainerStyle={screenContentStyle}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
      {!isAboveTabBar && <View style={{ height: insets.bottom }} />}
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.sm, padding: spacing.md, paddingTop: spacing.xxs },
  footer: { gap: spacing.xs, padding: spacing.md, paddingTop: spacing.xs },
});

/** The content container style for a list that replaces the screen's own ScrollView. */
export const screenContentStyle = styles.content;
