import { screen, waitFor } from '@testing-library/react-native';
import Svg from 'react-native-svg';

import { renderComponent } from '../../../../tests/support/renderComponent';
import { ShareOptions } from './ShareOptions';

function renderShareOptions() {
  return renderComponent(
    <ShareOptions
      name="Run With Me"
      url="https://fanfold.example/s/run-with-me"
      shareLinks={[
        {
          source: 'tiktok',
          url: 'https://fanfold.example/s/run-with-me?ref=tiktok',
        },
      ]}
    />,
    {
      role: 'creator',
      handlers: { 'POST /dashboard/link-shared': () => ({ status: 204 }) },
    },
  );
}

it('copies the link', async () => {
  const { user, device } = await renderShareOptions();

  await user.pressButton('Copy link');

  expect(device.clipboard.copyText).toHaveBeenCalledWith(
    'https://fanfold.example/s/run-with-me',
  );
});

it("passes a channel's link to the share sheet", async () => {
  const { user, device } = await renderShareOptions();

  await user.pressButton('Share TikTok link');

  expect(device.shareSheet.shareLink).toHaveBeenCalledWith({
    url: 'https://fanfold.example/s/run-with-me?ref=tiktok',
    message: 'Run With Me on Fanfold',
  });
});

it('shares the QR code as a PNG', async () => {
  const { user, device } = await renderShareOptions();
  const qrCode = await screen.findByLabelText('QR code for Run With Me');
  // The test renderer has no native view to rasterize.
  qrCode.findByType(Svg).instance.toDataURL = (
    callback: (base64: string) => void,
  ) => callback('iVBORw0KGgo=');

  await user.pressButton('Share QR code');

  expect(device.shareSheet.shareFile).toHaveBeenCalledWith({
    uri: 'data:image/png;base64,iVBORw0KGgo=',
    fileName: 'fanfold-qr-code.png',
    mimeType: 'image/png',
  });
});

it.each(['Copy link', 'Share link'])(
  'records on the server that "%s" shared the link',
  async buttonName => {
    const { user, server } = await renderShareOptions();

    await user.pressButton(buttonName);

    await waitFor(() =>
      expect(server.getRequests('POST /dashboard/link-shared')).toHaveLength(1),
    );
  },
);
