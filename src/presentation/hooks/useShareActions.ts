import { useDeviceServices } from '../runtime/RuntimeContext';
import { useRecordLinkShare } from './stats';
import { useCopyText } from './useCopyText';

interface ShareActions {
  copyLink(url: string): void;
  shareLink(link: { url: string; message: string }): Promise<void>;
  shareQrCode(pngBase64: string): Promise<void>;
}

/** A creator's actions for sharing a link. Each also completes that step of the checklist. */
export function useShareActions(): ShareActions {
  const { shareSheet } = useDeviceServices();
  const copyText = useCopyText();
  // Its failure is not shown, because the link was shared regardless.
  const { mutate: recordLinkShare } = useRecordLinkShare();

  return {
    copyLink(url) {
      copyText(url, 'Link copied');
      recordLinkShare();
    },
    async shareLink(link) {
      await shareSheet.shareLink(link);
      recordLinkShare();
    },
    async shareQrCode(pngBase64) {
      await shareSheet.shareFile({
        uri: `data:image/png;base64,${pngBase64}`,
        fileName: 'fanfold-qr-code.png',
        mimeType: 'image/png',
      });
      recordLinkShare();
    },
  };
}
