import { createContext, useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';

import { usePreference } from '../hooks/usePreference';
import { createTypography, palettes } from '../styles';

const ThemeContext = createContext(null);

export function ThemeProvider({ children }) {
  const appearance = usePreference('appearance');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const { i18n } = useTranslation();
  const { language } = i18n;
  const direction = i18n.dir();

  const theme = useMemo(
    () => ({ scheme, direction, colors: palettes[scheme], typography: createTypography(language) }),
    [scheme, direction, language],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** @returns {{scheme: 'light'|'dark', direction: 'ltr'|'rtl', colors: object, typography: object}} */
export function useTheme() {
  return useContext(ThemeContext);
}
