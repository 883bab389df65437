import { ORDER_TRACKING } from '../../../../tests/support/orderResponses';
import { renderComponent } from '../../../../tests/support/renderComponent';
import { TrackingCard } from './TrackingCard';

it("opens the carrier's tracking page", async () => {
  const { user, device } = await renderComponent(
    <TrackingCard tracking={ORDER_TRACKING} />,
  );

  await user.pressButton('Track');

  expect(device.openExternalUrl).toHaveBeenCalledWith(
    'https://carrier.example/JJD000390007',
  );
});

it('copies the number of a carrier that has no tracking page', async () => {
  const { user, device } = await renderComponent(
    <TrackingCard tracking={{ ...ORDER_TRACKING, url: null }} />,
  );

  await user.pressButton('Copy tracking number');

  expect(device.clipboard.copyText).toHaveBeenCalledWith('JJD000390007');
});
