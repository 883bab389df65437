import type Share from 'react-native-share';
import type { ShareOptions } from 'react-native-share';

import type { ShareSheet } from '../DeviceServices';
import type { TemporaryDirectory } from './TemporaryDirectory';

export function createShareSheet(
  share: Pick<typeof Share, 'open'>,
  temporaryDirectory: TemporaryDirectory,
): ShareSheet {
  async function openSheet(options: ShareOptions): Promise<void> {
    await share.open({ ...options, failOnCancel: false });
  }

  return {
    shareLink: openSheet,

    async shareFile(file) {
      // The receiving app may read the file after the sheet has closed and the caller has
      // deleted it, so it gets a copy that lasts until the next start.
      const url = await temporaryDirectory.copyFile(file);
      await openSheet({ url, type: file.mimeType });
    },
  };
}
