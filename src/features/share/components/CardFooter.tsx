import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { useAppServices } from '../../../shared/hooks/useAppServices';
import { useI18n } from '../../../shared/hooks/useI18n';
import type { CardPalette } from '../cardPalettes';
import { CardText } from './CardText';

interface CardFooterProps {
  palette: CardPalette;
  scale: number;
}

export function CardFooter({ palette, scale }: CardFooterProps): ReactElement {
  const { storeUrl } = useAppServices().appInfo;
  const { common, share } = useI18n().strings;

  return (
    <View style={[styles.footer, { gap: 32 * scale }]}>
      <View accessible style={[styles.textColumn, { gap: 6 * scale }]}>
        <CardText size={36 * scale} weight="bold" color={palette.text}>
          {common.tagline}
        </CardText>
        <CardText size={30 * scale} color={palette.text}>
          {share.card.storeInvitation}
        </CardText>
        <CardText size={24 * scale} color={palette.secondaryText}>
          {storeUrl.replace(/^https:\/\//, '')}
        </CardText>
      </View>
      <View
        accessible
        role="img"
        aria-label={share.card.qrCodeLabel}
        style={[styles.quietZone, { padding: 24 * scale, borderRadius: 28 * scale }]}
      >
        <QRCode value={storeUrl} size={192 * scale} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'flex-end' },
  textColumn: { flex: 1 },
  // Black on white in every theme, because some scanners cannot read an inverted code.
  quietZone: { backgroundColor: 'white' },
});
