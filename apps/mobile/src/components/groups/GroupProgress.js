import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useUser } from '../../context/UserContext';
import { useFormat } from '../../hooks/useFormat';
import { useGroupPhoto, useNudgeGroup } from '../../hooks/useGroups';
import { useOutcomeToast } from '../../hooks/useOutcomeToast';
import { spacing } from '../../styles';
import { Button, Card, ProgressRing, Text } from '../common';
import { Avatar } from '../social/Avatar';

const RING_SIZE = 136;

function describeProgress({ memberCount, remainingCount, otherRemainingCount }, t) {
  if (memberCount === 1) return t('groups.status.alone');
  if (remainingCount === 0) return t('groups.status.allDone');
  if (otherRemainingCount === 0) return t('groups.status.othersDone');
  return t('groups.status.remaining', { count: remainingCount });
}

function NudgeAllButton({ group: { id, hasNudgedToday }, isOffline }) {
  const { t } = useTranslation();
  const nudge = useNudgeGroup(id);
  const showOutcome = useOutcomeToast();
  const describeResult = ({ nudgedCount: count }) =>
    t(count === 0 ? 'groups.nudge.none' : 'groups.nudge.sent', { count });

  return (
    <Button
      variant={hasNudgedToday ? 'tint' : 'primary'}
      icon={hasNudgedToday ? 'checkmark' : 'hand-left-outline'}
      label={t(hasNudgedToday ? 'groups.nudge.done' : 'groups.nudge.action')}
      disabled={isOffline}
      isLoading={nudge.isPending}
      onPress={() => showOutcome(nudge.mutateAsync(), describeResult)}
    />
  );
}

export function GroupProgress({ group, isOffline }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { userId } = useUser();
  const photoUri = useGroupPhoto(group);
  const memberCount = group.members.length;
  const remainingMembers = group.members.filter((member) => !member.isCompleted);
  const remainingCount = remainingMembers.length;
  const otherRemainingCount = remainingMembers.filter((member) => member.id !== userId).length;
  const completedCount = memberCount - remainingCount;

  return (
    <Card style={styles.card}>
      <View
        accessible
        role="img"
        aria-label={t('groups.progress', { completedCount, memberCount })}
        style={styles.figures}
      >
        {group.photoVersion && <Avatar name={group.name} photoUri={photoUri} size={RING_SIZE} />}
        <ProgressRing
          progress={completedCount / memberCount}
          size={RING_SIZE}
          thickness={10}
          color={remainingCount === 0 ? 'doneRing' : 'ring'}
        >
          <Text variant="display" maxFontSizeMultiplier={1.15}>
            {formatNumber(completedCount)}
          </Text>
          <Text variant="label" color="textSecondary" maxFontSizeMultiplier={1.15}>
            {t('groups.ofDone', { memberCount })}
          </Text>
        </ProgressRing>
      </View>
      <Text variant="label" color="textSecondary" isCentered>
        {describeProgress({ memberCount, remainingCount, otherRemainingCount }, t)}
      </Text>
      {otherRemainingCount > 0 && <NudgeAllButton group={group} isOffline={isOffline} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  figures: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.lg },
});
