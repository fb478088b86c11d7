import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { INVITE_CODE_LENGTHS, parseInviteInput } from '../../domain/invites';
import { getErrorMessage } from '../../locales/errorMessage';
import { Button, FormField, Sheet } from '../common';

/**
 * Asks for a code of `kind`, or for its link. A rejection of `onSubmit(code)` shows at the field.
 * @param {{kind: 'friend' | 'group', onSubmit: (code: string) => Promise<void>, onClose: Function}} props
 */
export function CodeEntrySheet({ kind, onSubmit, onClose }) {
  const { t } = useTranslation();
  const { control, handleSubmit, setError, formState } = useForm({ defaultValues: { text: '' } });
  const length = INVITE_CODE_LENGTHS[kind];

  function validateText(text) {
    const invite = parseInviteInput(text, kind);
    if (!invite) return t('invite.malformed', { length });
    return invite.kind === kind || t(`invite.${kind}.otherKind`);
  }

  const submitCode = handleSubmit(async ({ text }) => {
    try {
      await onSubmit(parseInviteInput(text, kind).code);
    } catch (error) {
      setError('text', { message: getErrorMessage(error) });
    }
  });

  return (
    <Sheet title={t(`invite.${kind}.entryTitle`)} onClose={onClose}>
      <FormField
        control={control}
        name="text"
        rules={{ validate: validateText }}
        label={t(`invite.${kind}.entryLabel`)}
        hint={t('invite.entryHint', { length })}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        submitBehavior="submit"
        onSubmitEditing={formState.isSubmitting ? undefined : submitCode}
      />
      <Button
        label={t(`invite.${kind}.submit`)}
        isLoading={formState.isSubmitting}
        onPress={submitCode}
      />
    </Sheet>
  );
}
