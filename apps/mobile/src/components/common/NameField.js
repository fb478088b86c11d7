import { useTranslation } from 'react-i18next';

import { getNameLength } from '../../domain/typedInput';
import { FormField } from './FormField';

/** The field for a person's or a group's name, of 1 to `maxLength` code points. */
export function NameField({ maxLength, ...fieldProps }) {
  const { t } = useTranslation();

  function validateName(name) {
    const length = getNameLength(name);
    if (length === 0) return t('common.nameBlank');
    return length <= maxLength || t('common.nameTooLong', { maxLength, length });
  }

  return (
    <FormField
      rules={{ validate: validateName }}
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="done"
      {...fieldProps}
    />
  );
}
