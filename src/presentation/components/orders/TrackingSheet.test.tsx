import { screen } from '@testing-library/react-native';

import { renderComponent } from '../../../../tests/support/renderComponent';
import { ApiError } from '../../../data/api/ApiError';
import { TrackingSheet } from './TrackingSheet';

function renderSheet(onSubmit = jest.fn()) {
  return renderComponent(
    <TrackingSheet title="Add tracking" submitLabel="Save" onSubmit={onSubmit} onClose={jest.fn()} />,
    { handlers: { 'GET /carriers': () => ({ body: { items: [{ carrier: 'dhl', name: 'DHL' }] } }) } },
  );
}

it('requires a carrier', async () => {
  const { user } = await renderSheet();

  await user.fillField('Tracking number', 'JJD000390007');
  await user.pressButton('Save');

  expect(await screen.findByText('Choose a carrier.')).toBeOnTheScreen();
});

it('shows why the server refused the tracking number', async () => {
  const error = new ApiError(422, {
    code: 'invalid_input',
    message: 'Refused.',
    fieldErrors: { trackingNumber: 'This number is too short.' },
  });
  const { user } = await renderSheet(jest.fn().mockRejectedValue(error));

  await user.pressButton('Carrier: Choose');
  await user.chooseOption('DHL');
  await user.fillField('Tracking number', '123');
  await user.pressButton('Save');

  expect(await screen.findByText('This number is too short.')).toBeOnTheScreen();
});
