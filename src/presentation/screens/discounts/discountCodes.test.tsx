import { screen, waitFor } from '@testing-library/react-native';

import { buildErrorResponse } from '../../../../tests/support/FakeApiServer';
import { renderComponent } from '../../../../tests/support/renderComponent';
import type { DiscountCodeWithRevenue } from '../../../data/api/generated/types';
import { DiscountCodeEditorScreen } from './DiscountCodeEditorScreen';
import { DiscountCodesScreen } from './DiscountCodesScreen';

const END_ROUTE = 'POST /discount-codes/code-1/end';
const DISCOUNT_CODE: DiscountCodeWithRevenue = {
  id: 'code-1',
  code: 'THANKS10',
  percent: 10,
  status: 'active',
  expiresAt: null,
  maxUseCount: 50,
  useCount: 3,
  canEnd: true,
  createdAt: '2027-01-01T00:00:00Z',
  revenueMinor: 5400,
  currency: 'EUR',
};

function renderList() {
  return renderComponent(<DiscountCodesScreen />, {
    role: 'creator',
    handlers: {
      'GET /discount-codes': () => ({
        body: { items: [DISCOUNT_CODE], nextCursor: null },
      }),
      [END_ROUTE]: () => ({}),
    },
  });
}

it('shows the uses and revenue of a code', async () => {
  await renderList();

  expect(await screen.findByText('3 of 50')).toBeOnTheScreen();
  expect(screen.getByText('€54.00')).toBeOnTheScreen();
});

it('ends a code after confirmation', async () => {
  const { user, server } = await renderList();

  await user.pressButton('End THANKS10');
  await user.pressButton('End code');

  await waitFor(() => expect(server.getRequests(END_ROUTE)).toHaveLength(1));
});

it("shows the server's error for a new code", async () => {
  const fieldErrors = { code: 'You already have this code.' };
  const { user } = await renderComponent(<DiscountCodeEditorScreen />, {
    role: 'creator',
    handlers: {
      'POST /discount-codes': () => buildErrorResponse(409, { fieldErrors }),
    },
  });

  await user.fillField('Code', 'THANKS10');
  await user.fillField('Percent off', '10');
  await user.pressButton('Create code');

  expect(
    await screen.findByText('You already have this code.'),
  ).toBeOnTheScreen();
});
