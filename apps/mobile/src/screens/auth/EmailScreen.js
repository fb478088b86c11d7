import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BackHeader, Button, ErrorText, FormField, Intro, Screen } from '../../components/common';
import { useRequestCode } from '../../hooks/useRequestCode';
import { getErrorMessage } from '../../locales/errorMessage';

export function EmailScreen({ navigation }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ defaultValues: { email: '' } });
  const codeRequest = useRequestCode((request) => navigation.navigate('Code', request));
  const submitEmail = handleSubmit(({ email }) => codeRequest.run(email.trim()));

  const footer = (
    <Button
      label={t(codeRequest.error ? 'common.retry' : 'signIn.sendCode')}
      isLoading={codeRequest.isPending}
      onPress={submitEmail}
    />
  );

  return (
    <Screen header={<BackHeader />} footer={footer}>
      <Intro title={t('signIn.emailTitle')} message={t('signIn.emailMessage')} />
      <FormField
        control={control}
        name="email"
        rules={{
          validate: (email) => /\S@\S/.test(email) || t('errors.invalid_email'),
          onChange: codeRequest.reset,
        }}
        label={t('signIn.emailLabel')}
        placeholder={t('signIn.emailPlaceholder')}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        returnKeyType="send"
        onSubmitEditing={submitEmail}
      />
      <ErrorText message={codeRequest.error && getErrorMessage(codeRequest.error)} />
    </Screen>
  );
}
