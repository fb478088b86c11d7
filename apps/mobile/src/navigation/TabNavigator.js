import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Text } from '../components/common';
import { useTheme } from '../context/ThemeContext';
import { useIncomingRequestCount } from '../hooks/useCircle';
import { useFormat } from '../hooks/useFormat';
import { useAccountLanguageSync } from '../hooks/useLanguage';
import { useLiveUpdates } from '../hooks/useLiveUpdates';
import { useOpenHomeOnNotificationTap } from '../hooks/useOpenHomeOnNotificationTap';
import { useOpenPendingInvite } from '../hooks/useOpenPendingInvite';
import { CircleScreen } from '../screens/circle/CircleScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { JourneyScreen } from '../screens/journey/JourneyScreen';
import { radii, spacing } from '../styles';
import { GroupsNavigator } from './GroupsNavigator';
import { SettingsNavigator } from './SettingsNavigator';

const Tab = createBottomTabNavigator();
const TAB_BAR_HEIGHT = 60;

function createTabOptions(label, icon) {
  const getColor = (isFocused) => (isFocused ? 'accent' : 'textSecondary');
  return {
    title: label,
    tabBarAccessibilityLabel: label,
    tabBarIcon: ({ focused }) => (
      <Icon name={focused ? icon : `${icon}-outline`} size={24} color={getColor(focused)} />
    ),
    tabBarLabel: ({ focused }) => (
      <Text
        variant={focused ? 'captionStrong' : 'caption'}
        color={getColor(focused)}
        numberOfLines={1}
        allowFontScaling={false}
      >
        {label}
      </Text>
    ),
  };
}

/** Returns the options that show the number of friend requests on the Circle tab. */
function useRequestBadge() {
  const { t } = useTranslation();
  const { colors, typography } = useTheme();
  const { formatNumber } = useFormat();
  const count = useIncomingRequestCount();
  if (count === 0) return {};

  const { fontFamily } = typography.captionStrong.style;
  return {
    tabBarBadge: formatNumber(count),
    tabBarBadgeStyle: [
      styles.badge,
      { fontFamily, color: colors.onAccent, backgroundColor: colors.accentEnd },
    ],
    tabBarAccessibilityLabel: t('circle.tabLabel', { count }),
  };
}

export function TabNavigator() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const requestBadge = useRequestBadge();
  useLiveUpdates();
  useOpenPendingInvite();
  useOpenHomeOnNotificationTap();
  useAccountLanguageSync();

  const screenOptions = {
    headerShown: false,
    tabBarLabelPosition: 'below-icon',
    tabBarStyle: [
      styles.tabBar,
      { height: TAB_BAR_HEIGHT + insets.bottom, boxShadow: colors.cardShadow },
    ],
  };

  return (
    <Tab.Navigator screenOptions={screenOptions}>
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={createTabOptions(t('tabs.home'), 'sunny')}
      />
      <Tab.Screen
        name="Journey"
        component={JourneyScreen}
        options={createTabOptions(t('tabs.journey'), 'calendar')}
      />
      <Tab.Screen
        name="Circle"
        component={CircleScreen}
        options={{ ...createTabOptions(t('tabs.circle'), 'heart'), ...requestBadge }}
      />
      <Tab.Screen
        name="Groups"
        component={GroupsNavigator}
        options={createTabOptions(t('tabs.groups'), 'people')}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsNavigator}
        options={createTabOptions(t('tabs.settings'), 'settings')}
      />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  badge: { end: -spacing.xs, fontSize: 11 },
  tabBar: {
    paddingTop: spacing.xxs,
    borderTopWidth: 0,
    borderTopStartRadius: radii.tabBar,
    borderTopEndRadius: radii.tabBar,
    elevation: 0,
  },
});
