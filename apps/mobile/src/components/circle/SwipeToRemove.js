import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { I18nManager, StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../styles';
import { Icon, Text } from '../common';

// Swipeable measures its actions assuming the direction that the app was launched in.
const LAUNCH_DIRECTION = I18nManager.isRTL ? 'rtl' : 'ltr';

/** Calls `onRemove` when its row is swiped toward the start edge, and then slides the row back. */
export function SwipeToRemove({ isEnabled, onRemove, children }) {
  const { t } = useTranslation();
  const { colors, direction } = useTheme();
  const swipeableRef = useRef(null);

  const renderAction = () => (
    <View aria-hidden style={[styles.action, { backgroundColor: colors.errorTint }]}>
      <Icon name="person-remove-outline" color="error" />
      <Text variant="captionStrong" color="error" maxFontSizeMultiplier={1.3}>
        {t('circle.remove.short')}
      </Text>
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={isEnabled}
      overshootFriction={8}
      renderLeftActions={direction === 'rtl' ? renderAction : undefined}
      renderRightActions={direction === 'ltr' ? renderAction : undefined}
      onSwipeableWillOpen={onRemove}
      onSwipeableOpen={() => swipeableRef.current?.close()}
      containerStyle={{ direction: LAUNCH_DIRECTION }}
      childrenContainerStyle={{ direction, backgroundColor: colors.card }}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: {
    width: 80,
    alignItems: 'center',
    justifyContent: 'center',
    margin: spacing.xs,
    borderRadius: radii.control,
  },
});
