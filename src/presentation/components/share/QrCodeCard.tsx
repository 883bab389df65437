import type { RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import type Svg from 'react-native-svg';

import { lightColors, radii, spacing } from '../../theme';
import { Column, GradientView, Typography } from '../common';

const QR_CODE_SIZE = 216;

interface QrCodeCardProps {
  name: string;
  url: string;
  svgRef: RefObject<Svg | null>;
}

export function QrCodeCard({ name, url, svgRef }: QrCodeCardProps) {
  return (
    <GradientView style={styles.card}>
      <View
        accessible
        role="img"
        aria-label={`QR code for ${name}`}
        style={styles.qrCode}
      >
        {/* Scanners need dark modules in a light margin, in the dark theme too. */}
        <QRCode
          value={url}
          size={QR_CODE_SIZE}
          quietZone={spacing.xxl}
          color={lightColors.text}
          backgroundColor={lightColors.background}
          getRef={(svg: Svg | null) => {
            svgRef.current = svg;
          }}
        />
      </View>
      <Column gap="xs" style={styles.caption}>
        <Typography variant="heading" color="onGradient" align="center">
          {name}
        </Typography>
        <Typography
          selectable
          numberOfLines={2}
          variant="footnote"
          color="onGradient"
          align="center"
        >
          {url}
        </Typography>
      </Column>
    </GradientView>
  );
}

const styles = StyleSheet.create({
  caption: { alignSelf: 'stretch' },
  card: {
    alignItems: 'center',
    borderRadius: radii.sheet,
    gap: spacing.lg,
    padding: spacing.xl,
  },
  qrCode: { borderRadius: radii.card, overflow: 'hidden' },
});
