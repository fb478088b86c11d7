import { Amiri_400Regular } from '@expo-google-fonts/amiri/400Regular';
import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';

export const fontAssets = {
  Amiri_400Regular,
  IBMPlexSansArabic_400Regular,
  IBMPlexSansArabic_600SemiBold,
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
};

export const PHRASE_FONT_FAMILY = 'Amiri_400Regular';

const SCRIPTS = {
  en: {
    regular: 'Inter_400Regular',
    semibold: 'Inter_600SemiBold',
    bold: 'Inter_700Bold',
    minimumLineHeightRatio: 1,
  },
  ar: {
    regular: 'IBMPlexSansArabic_400Regular',
    semibold: 'IBMPlexSansArabic_600SemiBold',
    bold: 'IBMPlexSansArabic_600SemiBold',
    minimumLineHeightRatio: 1.5,
  },
};

const VARIANTS = {
  display: { fontSize: 34, lineHeight: 42, weight: 'bold', maxScale: 1.4 },
  title: { fontSize: 28, lineHeight: 36, weight: 'bold', maxScale: 1.5 },
  heading: { fontSize: 20, lineHeight: 26, weight: 'semibold', maxScale: 1.75 },
  body: { fontSize: 16, lineHeight: 22, weight: 'regular', maxScale: 2 },
  bodyStrong: { fontSize: 16, lineHeight: 22, weight: 'semibold', maxScale: 2 },
  label: { fontSize: 14, lineHeight: 20, weight: 'regular', maxScale: 2 },
  labelStrong: { fontSize: 14, lineHeight: 20, weight: 'semibold', maxScale: 2 },
  caption: { fontSize: 12, lineHeight: 16, weight: 'regular', maxScale: 2 },
  captionStrong: { fontSize: 12, lineHeight: 16, weight: 'semibold', maxScale: 2 },
};

/** Returns each variant's text style, and its largest font scale, for the language's script. */
export function createTypography(language) {
  const script = SCRIPTS[language];
  const entries = Object.entries(VARIANTS).map(([name, variant]) => {
    const { fontSize, weight, maxScale } = variant;
    const lineHeight = Math.max(variant.lineHeight, fontSize * script.minimumLineHeightRatio);
    return [name, { style: { fontFamily: script[weight], fontSize, lineHeight }, maxScale }];
  });
  return Object.fromEntries(entries);
}
