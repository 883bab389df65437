import type { ShareOptions } from 'react-native-share';

import { FakeFileOperations } from '../../../tests/support/FakeFileOperations';
import { createShareSheet } from './shareSheet';
import { convertUriToPath, TemporaryDirectory } from './TemporaryDirectory';

function createFixture() {
  const fs = new FakeFileOperations();
  const open = jest.fn(async (_options: ShareOptions) => ({
    success: true,
    message: '',
  }));
  const shareSheet = createShareSheet(
    { open },
    new TemporaryDirectory(fs, '/temporary'),
  );
  const readSharedFile = () =>
    fs.readText(convertUriToPath(open.mock.lastCall?.[0].url ?? ''));
  return { fs, open, shareSheet, readSharedFile };
}

it('disables the rejection of a dismissed sheet', async () => {
  const { open, shareSheet } = createFixture();

  await shareSheet.shareLink({
    url: 'https://example.com/s/luna',
    message: 'Luna',
  });

  expect(open).toHaveBeenCalledWith({
    url: 'https://example.com/s/luna',
    message: 'Luna',
    failOnCancel: false,
  });
});

it('keeps a shared file readable after the caller deletes the original', async () => {
  const { fs, shareSheet, readSharedFile } = createFixture();
  await fs.writeFile('/downloads/label.pdf', 'label content');

  await shareSheet.shareFile({
    uri: 'file:///downloads/label.pdf',
    fileName: 'label.pdf',
    mimeType: 'application/pdf',
  });
  await fs.unlink('/downloads/label.pdf');

  expect(readSharedFile()).toBe('label content');
});

it('shares a data URI as a decoded file', async () => {
  const { shareSheet, readSharedFile } = createFixture();

  await shareSheet.shareFile({
    uri: 'data:image/png;base64,cGl4ZWxz',
    fileName: 'code.png',
    mimeType: 'image/png',
  });

  expect(readSharedFile()).toBe('pixels');
});
