import { act, screen } from '@testing-library/react-native';

import { renderComponent } from '../../../../tests/support/renderComponent';
import { NetworkError } from '../../../data/api/ApiError';
import { Button } from './Button';

it('ignores a second press while the first is in progress', async () => {
  const onPress = jest.fn(() => new Promise(() => {}));
  const { user } = await renderComponent(
    <Button label="Save" onPress={onPress} />,
  );

  await user.pressButton('Save');
  await user.pressButton('Save');

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('shows why its action failed', async () => {
  const { user } = await renderComponent(
    <Button label="Save" onPress={() => Promise.reject(new NetworkError())} />,
  );

  await user.pressButton('Save');

  expect(await screen.findByText(/Can't reach Fanfold/)).toBeOnTheScreen();
});

it('is disabled offline if it requires a connection', async () => {
  const { device } = await renderComponent(
    <Button label="Save" requiresConnection onPress={jest.fn()} />,
  );

  await act(async () => device.connectivity.setConnected(false));

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});
