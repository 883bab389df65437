import { screen } from '@testing-library/react-native';

import { renderComponent } from '../../../../tests/support/renderComponent';
import { ApiError } from '../../../data/api/ApiError';
import { useDisclosure } from '../../hooks/useDisclosure';
import { Button } from '../common';
import { TrackingSheet } from './TrackingSheet';

function ShipButton({ onSubmit }: { onSubmit(): Promise<unknown> }) {
  const sheet = useDisclosure();
  return sheet.isOpen ? (
    <TrackingSheet
      title="Add tracking"
      submitLabel="Save"
      onSubmit={onSubmit}
      onClose={sheet.close}
    />
  ) : (
    <Button label="Ship" onPress={sheet.open} />
  );
}

async function openSheet(onSubmit = jest.fn()) {
  const { user } = await renderComponent(<ShipButton onSubmit={onSubmit} />, {
    handlers: {
      'GET /carriers': () => ({
        body: { items: [{ carrier: 'dhl', name: 'DHL' }] },
      }),
    },
  });
  await user.pressButton('Ship');
  return user;
}

async function submitDhlTracking(onSubmit = jest.fn()) {
  const user = await openSheet(onSubmit);
  await user.pressButton('Carrier: Choose');
  await user.chooseOption('DHL');
  await user.fillField('Tracking number', '123');
  await user.pressButton('Save');
  return user;
}

it('requires a carrier', async () => {
  const user = await openSheet();

  await user.pressButton('Save');

  expect(await screen.findByText('Choose a carrier.')).toBeOnTheScreen();
});

it('shows why the server refused the tracking number', async () => {
  const error = new ApiError(422, {
    code: 'invalid_input',
    message: 'Refused.',
    fieldErrors: { trackingNumber: 'This number is too short.' },
  });

  await submitDhlTracking(jest.fn().mockRejectedValue(error));

  expect(
    await screen.findByText('This number is too short.'),
  ).toBeOnTheScreen();
});

it('preselects the carrier of the previous parcel', async () => {
  const user = await submitDhlTracking();

  await user.pressButton('Ship');

  expect(
    await screen.findByRole('button', { name: 'Carrier: DHL' }),
  ).toBeOnTheScreen();
});
