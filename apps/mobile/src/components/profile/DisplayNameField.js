import { useTranslation } from 'react-i18next';

import { DISPLAY_NAME_MAX_LENGTH } from '../../domain/typedInput';
import { NameField } from '../common';

/** The user's own name, bound to the form field `displayName`. */
export function DisplayNameField(fieldProps) {
  const { t } = useTranslation();
  return (
    <NameField
      name="displayName"
      maxLength={DISPLAY_NAME_MAX_LENGTH}
      label={t('onboarding.nameLabel')}
      hint={t('onboarding.nameHint')}
      autoComplete="given-name"
      {...fieldProps}
    />
  );
}
