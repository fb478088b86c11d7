import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { useOutcomeToast } from '../../hooks/useOutcomeToast';
import { sizes, spacing } from '../../styles';
import { Card, IconButton, Text, Touchable } from '../common';
import { InviteCode } from './InviteCode';
import { QrSheet } from './QrSheet';

/**
 * An invite's code, to copy, show as a QR code or share as a link. It needs no connection.
 * @param {{kind: 'friend' | 'group', name: string, code: string, url: string}} invite
 */
export function CodeCard(invite) {
  const { kind, name, code, url } = invite;
  const { t } = useTranslation();
  const { sharing } = useServices();
  const showOutcome = useOutcomeToast();
  const [isQrVisible, setIsQrVisible] = useState(false);
  const label = t(`invite.${kind}.codeLabel`);
  const shareLink = () => sharing.shareText(t(`invite.${kind}.shareText`, { name, code, url }));

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`${label}: ${[...code].join(' ')}`}
        accessibilityHint={t('invite.copyHint')}
        onPress={() => showOutcome(sharing.copyText(code), () => t('invite.copied'))}
        style={styles.code}
      >
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <InviteCode code={code} />
      </Touchable>
      <View style={styles.actions}>
        <IconButton
          isTinted
          icon="qr-code-outline"
          label={t('invite.showQr')}
          onPress={() => setIsQrVisible(true)}
        />
        <IconButton
          isTinted
          icon="share-outline"
          label={t('invite.shareLink')}
          onPress={() => showOutcome(shareLink())}
        />
      </View>
      {isQrVisible && (
        <QrSheet invite={invite} onShareLink={shareLink} onClose={() => setIsQrVisible(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  code: {
    flexGrow: 1,
    alignItems: 'flex-start',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
  },
  actions: { flexDirection: 'row', gap: spacing.xs },
});
