import { usePreventRemove } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PhraseText } from '../../components/common';
import { FocusCount } from '../../components/focus/FocusCount';
import { FocusText } from '../../components/focus/FocusText';
import { HoldToLeave } from '../../components/focus/HoldToLeave';
import { TapSurface } from '../../components/home/TapSurface';
import { getPhrase, PHRASES } from '../../domain/phrases';
import { useCountTap } from '../../hooks/useCountTap';
import { usePreference } from '../../hooks/usePreference';
import { focusColors, sizes, spacing } from '../../styles';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

export function FocusScreen({ navigation }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const phrase = getPhrase(usePreference('phraseId'));
  const interval = usePreference('milestoneInterval');
  const countTap = useCountTap(interval);
  const leaveFocus = () => navigation.popTo('Tabs');

  // Deactivation rejects if Android has already destroyed the activity.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  usePreventRemove(true, ({ data: { action } }) => {
    if (!BACK_ACTION_TYPES.includes(action.type)) navigation.dispatch(action);
  });

  return (
    <View onAccessibilityEscape={leaveFocus} style={styles.screen}>
      <StatusBar hidden />
      <TapSurface
        onTap={countTap}
        style={[
          styles.surface,
          { paddingTop: insets.top + sizes.input, paddingBottom: insets.bottom + spacing.xl },
        ]}
      >
        <View style={styles.center}>
          <PhraseText
            phrase={phrase}
            fontSize={phrase === PHRASES[0] ? 40 : 26}
            style={styles.phrase}
          />
          <FocusCount />
        </View>
        <FocusText variant="label" maxFontSizeMultiplier={1.4}>
          {`${t('focus.hint')}\n${t('focus.milestoneHint', { interval })}`}
        </FocusText>
      </TapSurface>
      <View style={[styles.leave, { top: insets.top + spacing.sm }]}>
        <HoldToLeave onLeave={leaveFocus} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: focusColors.background },
  surface: { flex: 1, paddingHorizontal: spacing.xl },
  center: { flex: 1, justifyContent: 'center', gap: spacing.md },
  phrase: { color: focusColors.textSecondary },
  leave: { position: 'absolute', alignSelf: 'center' },
});
