import { screen } from '@testing-library/react-native';

import { CREATOR_ORDER } from '../../../../tests/support/orderResponses';
import { renderComponent } from '../../../../tests/support/renderComponent';
import { EarningsSection } from './EarningsSection';

it.each([
  ['in_return_window', 'Available for payout on 19 Jan 2020.'],
  ['held_by_return', 'On hold until the return is settled.'],
  ['cleared', 'Added to your available balance.'],
] as const)(
  'explains the clearing status %s',
  async (clearingStatus, expectedText) => {
    const earnings = {
      ...CREATOR_ORDER.earnings,
      clearingStatus,
      clearsAt: '2020-01-19T12:00:00',
    };

    await renderComponent(<EarningsSection earnings={earnings} />);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);
