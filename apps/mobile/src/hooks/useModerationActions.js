import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useBlockUser } from './useModeration';

/** Returns the Report and Block actions of an ActionSheet about another user. */
export function useModerationActions(userId, name) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const block = useBlockUser();

  return [
    {
      id: 'report',
      icon: 'flag-outline',
      title: t('report.action'),
      run: () => navigation.navigate('Report', { userId, name }),
    },
    {
      id: 'block',
      icon: 'ban-outline',
      title: t('block.action'),
      isDestructive: true,
      confirmation: { title: t('block.title', { name }), message: t('block.message') },
      run: () => block.mutateAsync(userId),
      successMessage: t('block.done', { name }),
    },
  ];
}
