import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles';
import { Text } from '../common';
import { Avatar } from '../social/Avatar';
import { DoneChip } from '../social/DoneChip';
import { PersonRow } from '../social/PersonRow';

/** The row is a control if `onSelect(member)` is given. */
export const MemberRow = memo(function MemberRow({ member, isSelf, onSelect }) {
  const { t } = useTranslation();
  const name = isSelf ? t('groups.you') : member.displayName;
  const role = member.role === 'owner' ? t('groups.owner') : undefined;
  const status = t(member.isCompleted ? 'social.finishedToday' : 'social.notYetToday');

  return (
    <PersonRow
      name={name}
      leading={<Avatar name={member.displayName} />}
      detail={role}
      aria-label={[name, role, status].filter(Boolean).join(t('social.separator'))}
      onPress={onSelect && (() => onSelect(member))}
    >
      {member.isCompleted ? (
        <DoneChip />
      ) : (
        <View aria-hidden style={styles.pending}>
          <Text variant="label" color="textSecondary" maxFontSizeMultiplier={1.4}>
            {t('social.notYet')}
          </Text>
        </View>
      )}
    </PersonRow>
  );
});

const styles = StyleSheet.create({
  pending: { paddingHorizontal: spacing.sm },
});
