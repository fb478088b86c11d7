import { useTranslation } from 'react-i18next';

import { useUser } from '../context/UserContext';
import { getMoment } from '../domain/moments';
import { useJourney } from './useJourney';
import { useStore } from './useStore';

const APPEARANCES = {
  welcomeBack: { icon: 'sunny-outline' },
  freezeUsed: { icon: 'snow', tone: 'frozen' },
  freezeEarned: { icon: 'snow', tone: 'frozen' },
  valley: { icon: 'trail-sign-outline' },
  momentum: { icon: 'leaf-outline' },
  identity: { icon: 'heart-outline' },
  journeyCompleted: { icon: 'sunny' },
};

/** Returns today's moment as a Home notice, or null. */
export function useMomentNotice() {
  const { t } = useTranslation();
  const { seenMoments } = useUser();
  const seenDates = useStore(seenMoments);
  const today = useJourney((journey) => journey.today);
  const moment = useJourney((journey) => seenDates && getMoment(journey, seenDates));
  if (!moment) return null;

  return {
    ...APPEARANCES[moment],
    title: t(`moments.${moment}.title`),
    message: t(`moments.${moment}.message`),
    onDismiss: () => seenMoments.update({ [moment]: today }),
  };
}
