import { useTranslation } from 'react-i18next';

import { useUser } from '../../context/UserContext';
import { useJourney } from '../../hooks/useJourney';
import { Button } from '../common';

export function UndoButton({ style }) {
  const { t } = useTranslation();
  const { journey } = useUser();
  const amount = useJourney((state) => state.undoAmount);

  return (
    <Button
      isCompact
      variant="card"
      icon="arrow-undo-outline"
      label={amount > 1 ? t('home.undoAmount', { amount }) : t('home.undo')}
      disabled={amount === 0}
      onPress={journey.undo}
      style={style}
    />
  );
}
