import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useGroupPhoto } from '../../hooks/useGroups';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../styles';
import { Card, ListRow, ProgressRing } from '../common';
import { Avatar } from '../social/Avatar';

/** One group of the list: its photo inside a ring of today's completion, unless text is large. */
export function GroupCard({ group, onPress }) {
  const { t } = useTranslation();
  const photoUri = useGroupPhoto(group);
  const isLargeText = useIsLargeText();
  const { name, completedCount, memberCount } = group;
  const ring = (
    <ProgressRing
      progress={completedCount / memberCount}
      size={64}
      thickness={4}
      color={completedCount === memberCount ? 'doneRing' : 'ring'}
    >
      <Avatar name={name} photoUri={photoUri} size={50} />
    </ProgressRing>
  );
  const caption = t('groups.progress', { completedCount, memberCount });

  return (
    <Card style={styles.card}>
      <ListRow
        leading={!isLargeText && ring}
        title={name}
        caption={caption}
        aria-label={[name, caption].join(t('social.separator'))}
        onPress={onPress}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xxs },
});
