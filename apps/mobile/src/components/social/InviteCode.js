import { StyleSheet } from 'react-native';

import { formatInviteCode } from '../../domain/invites';
import { Text } from '../common';

/** A friend or group code. A screen reader spells it out. */
export function InviteCode({ code, color, isCentered }) {
  return (
    <Text
      testID="invite-code"
      aria-label={[...code].join(' ')}
      variant="heading"
      color={color}
      isCentered={isCentered}
      maxFontSizeMultiplier={1.3}
      style={styles.code}
    >
      {formatInviteCode(code)}
    </Text>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 3, writingDirection: 'ltr' },
});
