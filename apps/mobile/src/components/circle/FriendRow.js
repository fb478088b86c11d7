import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../styles';
import { Icon, ProgressRing, Text } from '../common';
import { Initial } from '../social/Avatar';
import { DoneChip } from '../social/DoneChip';
import { PersonRow } from '../social/PersonRow';
import { NudgeButton } from './NudgeButton';
import { SwipeToRemove } from './SwipeToRemove';

function FriendFigures({ friend: { count, goal, currentStreak } }) {
  const { t } = useTranslation();
  // Beside large Arabic digits, a small flame would read as a zero.
  const flameSize = useIsLargeText() ? 24 : 14;
  return (
    <View style={styles.figures}>
      <Text variant="label" color="textSecondary">
        {t('circle.progress', { total: count, goal })}
      </Text>
      {currentStreak > 0 && (
        <View style={styles.streak}>
          <Icon name="flame" color="accent" size={flameSize} />
          <Text variant="label" color="textSecondary">
            {t('common.dayCount', { count: currentStreak })}
          </Text>
        </View>
      )}
    </View>
  );
}

/** `onOpenMenu(friend, actionId?)` opens the friend's actions, or the one named by `actionId`. */
export const FriendRow = memo(function FriendRow({ friend, isOffline, onOpenMenu }) {
  const { t } = useTranslation();
  const { displayName, count, goal, currentStreak } = friend;
  const isCompleted = friend.status === 'completed';
  const hasFigures = count !== undefined;
  const status = t(isCompleted ? 'social.finishedToday' : 'social.notYetToday');
  const spokenFigures = hasFigures
    ? [
        t('circle.progress', { total: count, goal }),
        t('home.streakLabel', { count: currentStreak }),
      ]
    : [];
  const askToRemove = () => onOpenMenu(friend, 'remove');

  const ring = (
    <View aria-hidden>
      <ProgressRing
        progress={hasFigures ? count / goal : Number(isCompleted)}
        size={48}
        thickness={4}
        color={isCompleted ? 'doneRing' : 'ring'}
      >
        <Initial name={displayName} />
      </ProgressRing>
    </View>
  );

  return (
    <SwipeToRemove isEnabled={!isOffline} onRemove={askToRemove}>
      <PersonRow
        name={displayName}
        leading={ring}
        detail={hasFigures ? <FriendFigures friend={friend} /> : status}
        aria-label={[displayName, status, ...spokenFigures].join(t('social.separator'))}
        accessibilityActions={
          isOffline ? [] : [{ name: 'remove', label: t('circle.remove.action') }]
        }
        onAccessibilityAction={askToRemove}
        onPress={isOffline ? undefined : () => onOpenMenu(friend)}
      >
        {isCompleted ? <DoneChip /> : <NudgeButton friend={friend} isOffline={isOffline} />}
      </PersonRow>
    </SwipeToRemove>
  );
});

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs, maxWidth: '100%' },
  streak: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
