import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { useExportHistory } from '../../hooks/useExportHistory';
import { ErrorText, ListRow } from '../common';

/** A ListCard row that shares the whole history as a CSV file. */
export function ExportRow() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { run, isPending, error } = useExportHistory();

  return (
    <>
      <ListRow
        icon="download-outline"
        title={t('practice.export.title')}
        caption={t('practice.export.caption')}
        aria-busy={isPending}
        trailing={isPending ? <ActivityIndicator aria-hidden color={colors.accent} /> : undefined}
        onPress={run}
      />
      <ErrorText message={error && t('practice.export.failed')} />
    </>
  );
}
