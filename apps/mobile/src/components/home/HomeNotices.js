import { StyleSheet, View } from 'react-native';

import { useLockRevokedNotice, useLockSuspendedNotice } from '../../hooks/useAppLockNotice';
import { useMomentNotice } from '../../hooks/useMomentNotice';
import { useNudgeNotice } from '../../hooks/useNudgeNotice';
import { useSyncProblemNotice } from '../../hooks/useSyncProblemNotice';
import { useTimeZoneNotice } from '../../hooks/useTimeZone';
import { Notice } from './Notice';

/**
 * Shows the most important notice, if there is one, over its children. It shares their space, so
 * a notice that arrives while the user is counting neither covers nor moves the counter.
 */
export function HomeNotices({ children }) {
  const notice = [
    useSyncProblemNotice(),
    useLockRevokedNotice(),
    useNudgeNotice(),
    useTimeZoneNotice(),
    useMomentNotice(),
    useLockSuspendedNotice(),
  ].find(Boolean);

  return (
    <View style={styles.stack}>
      <View aria-hidden={Boolean(notice)} style={[styles.layer, notice && styles.covered]}>
        {children}
      </View>
      {notice && (
        <View style={[styles.layer, styles.topLayer]}>
          <Notice {...notice} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Unlike absolute positioning, overlapping in a row lets large text in either layer set the height.
  stack: { flexDirection: 'row' },
  layer: { width: '100%' },
  topLayer: { marginStart: '-100%' },
  covered: { opacity: 0 },
});
