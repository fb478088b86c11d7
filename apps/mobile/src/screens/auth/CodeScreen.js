import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BackHeader, Button, Intro, Screen, Text, TextField } from '../../components/common';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { parseSignInCode, SIGN_IN_CODE_LENGTH } from '../../domain/typedInput';
import { useAction } from '../../hooks/useAction';
import { useCountdown } from '../../hooks/useCountdown';
import { useRequestCode } from '../../hooks/useRequestCode';
import { getErrorMessage } from '../../locales/errorMessage';
import { spacing } from '../../styles';

const RESEND_DELAY_MS = 30_000;

export function CodeScreen({ route, navigation }) {
  const { email, sentAt } = route.params;
  const { t } = useTranslation();
  const { auth } = useServices();
  const showToast = useToast();
  const [code, setCode] = useState('');
  const resendSeconds = useCountdown(sentAt + RESEND_DELAY_MS);
  const verification = useAction((typedCode) => auth.verifyCode({ email, code: typedCode }));
  const resend = useRequestCode((request) => {
    navigation.setParams(request);
    changeCode('');
    showToast(t('signIn.codeResent'));
  });
  const error = resend.error ?? verification.error;

  function changeCode(text) {
    const typedCode = parseSignInCode(text);
    if (typedCode === code && typedCode !== '') return;
    setCode(typedCode);
    resend.reset();
    verification.reset();
    if (typedCode.length === SIGN_IN_CODE_LENGTH) verification.run(typedCode);
  }

  const footer = (
    <Button
      label={t(verification.error ? 'common.retry' : 'signIn.verify')}
      disabled={code.length < SIGN_IN_CODE_LENGTH}
      isLoading={verification.isPending}
      onPress={() => verification.run(code)}
    />
  );

  return (
    <Screen header={<BackHeader />} footer={footer}>
      <Intro title={t('signIn.codeTitle')} message={t('signIn.codeMessage', { email })} />
      <TextField
        label={t('signIn.codeLabel')}
        hint={t('signIn.codeHint')}
        errorMessage={error && getErrorMessage(error)}
        value={code}
        onChangeText={changeCode}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        style={styles.code}
      />
      {resendSeconds > 0 ? (
        <Text variant="label" color="textSecondary" isCentered style={styles.countdown}>
          {t('signIn.resendIn', { count: resendSeconds })}
        </Text>
      ) : (
        <Button
          variant="link"
          label={t('signIn.resend')}
          isLoading={resend.isPending}
          onPress={() => resend.run(email)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: 28, letterSpacing: 10, textAlign: 'center', writingDirection: 'ltr' },
  countdown: { paddingVertical: spacing.sm },
});
