import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../common';

export function PrivacyRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="eye-outline"
      title={t('privacy.title')}
      caption={t('privacy.caption')}
      onPress={() => navigation.navigate('Privacy')}
    />
  );
}
