import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { useAction } from '../../hooks/useAction';
import { getErrorMessage } from '../../locales/errorMessage';
import { radii, spacing } from '../../styles';
import { AccentFill, Button, ErrorText, Sheet, Text } from '../common';
import { InviteCode } from './InviteCode';

const QR_SIZE = 208;

/** Shows an invite's link as a QR code, which any phone's camera opens. */
export function QrSheet({ invite, onShareLink, onClose }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { sharing } = useServices();
  const svgRef = useRef(null);
  const share = useAction((shareContent) => shareContent());

  async function shareImage() {
    const content = await new Promise((resolve) => svgRef.current.toDataURL(resolve));
    const fileName = `sahar-${invite.code}.png`;
    await sharing.shareFile({ fileName, mimeType: 'image/png', content, encoding: 'base64' });
  }

  return (
    <Sheet title={t(`invite.${invite.kind}.qrTitle`)} onClose={onClose}>
      <View style={styles.card}>
        <AccentFill borderRadius={radii.card} />
        <Text variant="bodyStrong" color="onAccent" isCentered>
          {invite.name}
        </Text>
        <View accessible role="img" aria-label={t('invite.qrLabel')} style={styles.qrCode}>
          <QRCode
            value={invite.url}
            size={QR_SIZE}
            quietZone={spacing.xl}
            color={colors.qrForeground}
            backgroundColor={colors.qrBackground}
            getRef={svgRef}
          />
        </View>
        <InviteCode code={invite.code} color="onAccent" isCentered />
      </View>
      <Text variant="label" color="textSecondary" isCentered>
        {t('invite.qrHint')}
      </Text>
      <ErrorText message={share.error && getErrorMessage(share.error)} />
      <View style={styles.actions}>
        <Button
          variant="tint"
          label={t('invite.shareImage')}
          onPress={() => share.run(shareImage)}
          style={styles.action}
        />
        <Button
          variant="tint"
          label={t('invite.shareLink')}
          onPress={() => share.run(onShareLink)}
          style={styles.action}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.sm, padding: spacing.md },
  qrCode: { borderRadius: radii.control, overflow: 'hidden' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  action: { flexGrow: 1 },
});
