import { waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { renderComponent } from '../../../../tests/support/renderComponent';
import type { StaffAbuseReport } from '../../../data/api/generated/types';
import { ActiveRestrictions } from './ActiveRestrictions';
import { ModerationActions } from './ModerationActions';

const OPEN_REPORT: StaffAbuseReport = {
  id: 'report-1',
  status: 'open',
  reason: 'intellectual_property',
  details: '',
  targetType: 'product',
  targetId: 'product-1',
  authorRole: 'creator',
  title: 'Bootleg Tee',
  text: '',
  imageUrls: [],
  shopId: 'shop-1',
  shopSlug: 'harbor-lights',
  shopName: 'Harbor Lights',
  takedownReason: null,
  suspensionReason: null,
  createdAt: '2027-01-08T10:00:00Z',
  resolvedAt: null,
  canDismiss: true,
  canTakeDownProduct: true,
  canRestoreProduct: false,
  canSuspendShop: true,
  canReinstateShop: false,
};

function renderWithRoute(element: ReactElement, route: string) {
  return renderComponent(element, {
    role: 'staff',
    handlers: { [route]: () => ({ status: 204 }) },
  });
}

it('sends the reason with a takedown', async () => {
  const route = 'PUT /staff/products/product-1/takedown';
  const { user, server } = await renderWithRoute(
    <ModerationActions report={OPEN_REPORT} onDismissed={jest.fn()} />,
    route,
  );

  await user.pressButton('Take down');
  await user.fillField('Reason', 'Copied artwork.');
  await user.pressButton('Yes, take it down');

  await waitFor(() =>
    expect(server.getRequests(route)).toMatchObject([
      { body: { reason: 'Copied artwork.' } },
    ]),
  );
});

it('calls onDismissed once the server has dismissed the report', async () => {
  const onDismissed = jest.fn();
  const { user } = await renderWithRoute(
    <ModerationActions report={OPEN_REPORT} onDismissed={onDismissed} />,
    'POST /staff/abuse-reports/report-1/dismiss',
  );

  await user.pressButton('Dismiss report');
  await user.pressButton('Yes, dismiss it');

  await waitFor(() => expect(onDismissed).toHaveBeenCalledTimes(1));
});

it.each([
  {
    decision: 'takedown',
    overrides: { takedownReason: 'Copied artwork.', canRestoreProduct: true },
    route: 'DELETE /staff/products/product-1/takedown',
  },
  {
    decision: 'suspension',
    overrides: { suspensionReason: 'Fraud.', canReinstateShop: true },
    route: 'DELETE /staff/shops/shop-1/suspension',
  },
])('reverts a $decision', async ({ decision, overrides, route }) => {
  const { user, server } = await renderWithRoute(
    <ActiveRestrictions report={{ ...OPEN_REPORT, ...overrides }} />,
    route,
  );

  await user.pressButton(`Undo ${decision}`);
  await user.pressButton('Yes, undo it');

  await waitFor(() => expect(server.getRequests(route)).toHaveLength(1));
});
