import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles';
import { IconButton, ListCard, ListRow } from '../common';

/** Android lists its apps and adds one at a time. iOS reveals only a count, and edits them all. */
export function SelectedApps({ selection: { count, apps }, onPick, onRemove }) {
  const { t } = useTranslation();
  const isOpaque = count > apps.length;
  const addLabel = t(count === 0 ? 'appLock.chooseApps' : 'appLock.addApp');

  return (
    <ListCard title={t('appLock.appsTitle')}>
      {apps.map(({ id, label }) => (
        <ListRow
          key={id}
          icon="apps-outline"
          title={label}
          trailing={
            <View style={styles.remove}>
              <IconButton
                icon="close"
                label={t('appLock.removeApp', { name: label })}
                onPress={() => onRemove(id)}
              />
            </View>
          }
        />
      ))}
      <ListRow
        icon={isOpaque ? 'apps-outline' : 'add'}
        title={isOpaque ? t('appLock.changeApps') : addLabel}
        caption={isOpaque && t('appLock.selectedCount', { count })}
        onPress={onPick}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  // Aligns the button's icon with the chevron of the last row, and keeps the rows equally tall.
  remove: { marginEnd: -spacing.sm, marginVertical: -spacing.xxs },
});
