import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useUpdateAccount } from '../../hooks/useAccount';
import { useOutcomeToast } from '../../hooks/useOutcomeToast';
import { ListCard, RadioRow, ToggleRow } from '../common';

const SHARING_LEVELS = ['progress', 'doneOnly'];

export function PrivacyChoices({ account, isOffline }) {
  const { t } = useTranslation();
  const update = useUpdateAccount();
  const showOutcome = useOutcomeToast();
  // A change shows at once, and reverts if its request fails.
  const { sharing, nudgesMuted } = { ...account, ...(update.isPending && update.variables) };
  const saveChanges = (changes) => showOutcome(update.mutateAsync(changes));

  return (
    <>
      <View role="radiogroup" aria-label={t('privacy.sharing.title')}>
        <ListCard title={t('privacy.sharing.title')}>
          {SHARING_LEVELS.map((level) => (
            <RadioRow
              key={level}
              title={t(`privacy.sharing.${level}.title`)}
              caption={t(`privacy.sharing.${level}.caption`)}
              isSelected={sharing === level}
              disabled={isOffline}
              onPress={() => saveChanges({ sharing: level })}
            />
          ))}
        </ListCard>
      </View>
      <ListCard>
        <ToggleRow
          icon="notifications-off-outline"
          title={t('privacy.mute.title')}
          caption={t('privacy.mute.caption')}
          value={nudgesMuted}
          disabled={isOffline}
          onValueChange={(value) => saveChanges({ nudgesMuted: value })}
        />
      </ListCard>
    </>
  );
}
