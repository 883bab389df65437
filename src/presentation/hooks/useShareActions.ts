import { useToast } from '../components/common/Toast';
import { useDeviceServices } from '../runtime/RuntimeContext';
import { useRecordLinkShare } from './stats';

interface ShareActions {
  copyLink(url: string): void;
  shareLink(link: { url: string; message: string }): Promise<void>;
  shareQrCode(pngBase64: string): Promise<void>;
}

/** The ways for a creator to pass on a link. Each also completes that step of the checklist. */
export function useShareActions(): ShareActions {
  const { clipboard, shareSheet } = useDeviceServices();
  const showToast = useToast();
  // Its failure is not shown, because the link was shared all the same.
  const { mutate: recordLinkShare } = useRecordLinkShare();

  return {
    copyLink(url) {
      clipboard.copyText(url);
      showToast('Link copied');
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
