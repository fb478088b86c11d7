import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { getPhrase } from '../../domain/phrases';
import { useStore } from '../../hooks/useStore';
import { ChoiceSheet, ListCard, ListRow, ToggleRow } from '../common';
import { PhraseSheet } from './PhraseSheet';

const MILESTONE_INTERVALS = [33, 100];

/** The settings that shape counting: the phrase, and the feedback of a tap. */
export function PracticeSettings() {
  const { t } = useTranslation();
  const { preferences } = useServices();
  const { phraseId, isHapticsEnabled, isClickEnabled, milestoneInterval } = useStore(preferences);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const formatInterval = (interval) => t('practice.milestone.interval', { interval });

  return (
    <>
      <ListCard title={t('practice.title')}>
        <ListRow
          icon="book-outline"
          title={t('practice.phrase.title')}
          caption={t('practice.phrase.name', getPhrase(phraseId))}
          onPress={() => setOpenSheet('phrase')}
        />
        <ToggleRow
          icon="pulse-outline"
          title={t('practice.haptics.title')}
          caption={t('practice.haptics.caption')}
          value={isHapticsEnabled}
          onValueChange={(value) => preferences.update({ isHapticsEnabled: value })}
        />
        <ToggleRow
          icon="volume-low-outline"
          title={t('practice.click.title')}
          caption={t('practice.click.caption')}
          value={isClickEnabled}
          onValueChange={(value) => preferences.update({ isClickEnabled: value })}
        />
        <ListRow
          icon="moon-outline"
          title={t('practice.milestone.title')}
          caption={formatInterval(milestoneInterval)}
          onPress={() => setOpenSheet('milestone')}
        />
      </ListCard>
      {openSheet === 'phrase' && (
        <PhraseSheet
          phraseId={phraseId}
          onChange={(value) => preferences.update({ phraseId: value })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'milestone' && (
        <ChoiceSheet
          title={t('practice.milestone.title')}
          options={MILESTONE_INTERVALS.map((interval) => ({
            value: interval,
            title: formatInterval(interval),
            caption: t(`practice.milestone.captions.${interval}`),
          }))}
          value={milestoneInterval}
          onChange={(value) => preferences.update({ milestoneInterval: value })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
