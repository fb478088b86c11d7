import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState } from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../context/ThemeContext';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useScrollToFocusedInput } from '../../hooks/useScrollToFocusedInput';
import { spacing } from '../../styles';
import { ScreenBackground } from './ScreenBackground';

const MAX_FIXED_FOOTER_HEIGHT_RATIO = 0.25;

/**
 * A screen's frame: a fixed header and footer around content that scrolls, clear of the system
 * bars and the keyboard. A footer that large text makes too tall scrolls with the content.
 */
export function Screen({ header, footer, onRefresh, isRefreshing, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const scrollProps = useScrollToFocusedInput();
  const isLargeText = useIsLargeText();
  const maxFixedFooterHeight = useWindowDimensions().height * MAX_FIXED_FOOTER_HEIGHT_RATIO;
  const [footerHeight, setFooterHeight] = useState(0);
  const isFooterInline = isLargeText && footerHeight > maxFixedFooterHeight;
  const footerView = footer && (
    <View
      onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      style={[styles.footer, isFooterInline && styles.inlineFooter]}
    >
      {footer}
    </View>
  );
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
        <ScrollView
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          {...scrollProps}
        >
          {children}
          {isFooterInline && footerView}
        </ScrollView>
        {!isFooterInline && footerView}
      </KeyboardAvoidingView>
      {!isAboveTabBar && <View style={{ height: insets.bottom }} />}
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.sm, padding: spacing.md, paddingTop: spacing.xxs },
  footer: { gap: spacing.xs, padding: spacing.md, paddingTop: spacing.xs },
  // Cancels the content's padding, so that the footer has the same height in both positions.
  inlineFooter: { margin: -spacing.md, marginTop: 'auto' },
});
