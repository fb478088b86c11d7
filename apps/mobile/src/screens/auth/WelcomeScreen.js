import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Sunrise } from '../../components/auth/Sunrise';
import { BenefitList, Button, Intro, LegalLinks, PhraseText } from '../../components/common';
import { useTheme } from '../../context/ThemeContext';
import { PHRASES } from '../../domain/phrases';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../styles';

const BENEFIT_ICONS = { start: 'finger-print', freeze: 'snow-outline', together: 'heart-outline' };
/** The height of the sun's disc above the picture's lower edge, which the phrase stays clear of. */
const SUN_HEIGHT = 124;

export function WelcomeScreen({ navigation }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // Large text makes the screen scroll, and scrolled text must not pass under the status bar.
  const statusBarCoverHeight = useIsLargeText() ? insets.top : 0;
  const benefits = Object.entries(BENEFIT_ICONS).map(([name, icon]) => ({
    icon,
    title: t(`welcome.${name}.title`),
    caption: t(`welcome.${name}.caption`),
  }));

  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
      <View style={{ height: statusBarCoverHeight, backgroundColor: colors.backgroundTop }} />
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={[styles.sky, { backgroundColor: colors.backgroundTop }]}>
          <Sunrise />
          <PhraseText
            phrase={PHRASES[0]}
            fontSize={42}
            color="accent"
            style={{ marginTop: insets.top - statusBarCoverHeight, marginBottom: SUN_HEIGHT }}
          />
        </View>
        <View style={styles.text}>
          <Intro isCentered title={t('common.appName')} message={t('welcome.tagline')} />
          <BenefitList benefits={benefits} />
        </View>
      </ScrollView>
      <View style={styles.footer}>
        <Button label={t('welcome.signIn')} onPress={() => navigation.navigate('Email')} />
        <LegalLinks note={t('welcome.promise')} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
  sky: { flexGrow: 3, justifyContent: 'center', overflow: 'hidden' },
  text: { flexGrow: 1, paddingHorizontal: spacing.md, paddingTop: spacing.xs },
  footer: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});
