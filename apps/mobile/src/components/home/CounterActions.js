import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../styles';
import { Button } from '../common';
import { CounterStatus } from './CounterStatus';
import { UndoButton } from './UndoButton';

/** Undo and Focus around the status line, which moves below them at large text sizes. */
export function CounterActions({ onOpenFocus }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const buttonStyle = isLargeText && styles.wideButton;

  return (
    <View style={styles.row}>
      <UndoButton style={buttonStyle} />
      {!isLargeText && <CounterStatus style={styles.inlineStatus} />}
      <Button
        isCompact
        variant="card"
        icon="moon-outline"
        label={t('focus.open')}
        onPress={onOpenFocus}
        style={buttonStyle}
      />
      {isLargeText && <CounterStatus style={styles.stackedStatus} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  wideButton: { flexGrow: 1 },
  inlineStatus: { flexGrow: 1, flexBasis: 72 },
  stackedStatus: { width: '100%' },
});
