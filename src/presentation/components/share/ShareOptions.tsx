import Copy from 'lucide-react-native/icons/copy';
import QrCode from 'lucide-react-native/icons/qr-code';
import Share from 'lucide-react-native/icons/share';
import { useRef } from 'react';
import type Svg from 'react-native-svg';

import type { ShareLink } from '../../../data/api/generated/types';
import { useShareActions } from '../../hooks/useShareActions';
import { Button, Column, Notice, Row, ScrollContent } from '../common';
import { ChannelLinks } from './ChannelLinks';
import { QrCodeCard } from './QrCodeCard';

interface ShareOptionsProps {
  name: string;
  url: string;
  shareLinks: ShareLink[];
  /** Why fans cannot open the link at present. */
  warning?: string;
}

export function ShareOptions({
  name,
  url,
  shareLinks,
  warning,
}: ShareOptionsProps) {
  const { copyLink, shareLink, shareQrCode } = useShareActions();
  const qrCodeRef = useRef<Svg>(null);
  const message = `${name} on Fanfold`;
  const exportQrCode = () =>
    new Promise<string>(resolve => qrCodeRef.current?.toDataURL(resolve));

  return (
    <ScrollContent>
      {warning ? <Notice tone="warning" message={warning} /> : null}
      <QrCodeCard name={name} url={url} svgRef={qrCodeRef} />
      <Column gap="sm">
        <Button
          label="Share link"
          icon={Share}
          onPress={() => shareLink({ url, message })}
        />
        <Row align="stretch" gap="sm">
          <Button
            fill
            label="Copy link"
            icon={Copy}
            variant="tonal"
            size="small"
            onPress={() => copyLink(url)}
          />
          <Button
            fill
            label="Share QR"
            accessibilityLabel="Share QR code"
            icon={QrCode}
            variant="tonal"
            size="small"
            onPress={() => exportQrCode().then(shareQrCode)}
          />
        </Row>
      </Column>
      <ChannelLinks shareLinks={shareLinks} message={message} />
    </ScrollContent>
  );
}
