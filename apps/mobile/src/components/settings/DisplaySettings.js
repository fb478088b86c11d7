import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { useChangeLanguage } from '../../hooks/useLanguage';
import { usePreference } from '../../hooks/usePreference';
import { LANGUAGES } from '../../locales/i18n';
import { ChoiceSheet, ListCard } from '../common';
import { SheetRow } from './SheetRow';

const APPEARANCES = ['system', 'light', 'dark'];

function PreferenceRow({ name, icon, values, onChange }) {
  const { t } = useTranslation();
  const value = usePreference(name);
  const title = t(`settings.${name}.title`);
  const getLabel = (item) => t(`settings.${name}.${item}`);
  const options = values.map((item) => ({ value: item, title: getLabel(item) }));

  return (
    <SheetRow
      icon={icon}
      title={title}
      caption={getLabel(value)}
      renderSheet={(onClose) => <ChoiceSheet {...{ title, options, value, onChange, onClose }} />}
    />
  );
}

export function DisplaySettings() {
  const { t } = useTranslation();
  const { preferences } = useServices();
  const changeLanguage = useChangeLanguage();

  return (
    <ListCard title={t('settings.sections.display')}>
      <PreferenceRow
        name="appearance"
        icon="contrast-outline"
        values={APPEARANCES}
        onChange={(appearance) => preferences.update({ appearance })}
      />
      <PreferenceRow
        name="language"
        icon="language-outline"
        values={['system', ...LANGUAGES]}
        onChange={changeLanguage}
      />
    </ListCard>
  );
}
