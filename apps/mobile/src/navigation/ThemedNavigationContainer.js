import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';

import { useTheme } from '../context/ThemeContext';

export function ThemedNavigationContainer(containerProps) {
  const { scheme, direction, colors } = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    const { background, card } = colors;
    return { ...baseTheme, colors: { ...baseTheme.colors, background, card } };
  }, [scheme, colors]);

  return <NavigationContainer theme={navigationTheme} direction={direction} {...containerProps} />;
}
