import { useTranslation } from 'react-i18next';

import { useOpenPage } from '../../hooks/useOpenPage';
import { Icon, ListCard, ListRow } from '../common';

const PAGE_ICONS = { terms: 'document-text-outline', privacy: 'shield-checkmark-outline' };

export function AboutSettings() {
  const { t } = useTranslation();
  const openPage = useOpenPage();

  return (
    <ListCard title={t('settings.sections.about')}>
      {Object.entries(PAGE_ICONS).map(([page, icon]) => (
        <ListRow
          key={page}
          role="link"
          icon={icon}
          title={t(`settings.pages.${page}`)}
          trailing={<Icon name="open-outline" color="textSecondary" size={18} />}
          onPress={() => openPage(`/${page}`)}
        />
      ))}
    </ListCard>
  );
}
