import { screen } from '@testing-library/react-native';

import { CREATOR_ORDER } from '../../../../tests/support/orderResponses';
import { renderComponent } from '../../../../tests/support/renderComponent';
import type { CreatorOrder } from '../../../data/api/generated/types';
import { ShippingSections } from './ShippingSections';

function renderSections(overrides: Partial<CreatorOrder> = {}) {
  return renderComponent(
    <ShippingSections
      shipper="creator"
      order={{ ...CREATOR_ORDER, ...overrides }}
    />,
  );
}

it.each([
  ['shipping address', 'Erika Mustermann\nHafenweg 1\n10115 Berlin'],
  ['sender address', 'Fanfold GmbH\nHafenweg 1\n10115 Berlin'],
])('copies the %s', async (subject, expectedText) => {
  const { user, device } = await renderSections();

  await user.pressButton(`Copy ${subject}`);

  expect(device.clipboard.copyText).toHaveBeenCalledWith(expectedText);
});

it('says that labels carry no postage', async () => {
  await renderSections();

  expect(await screen.findByText(/Labels carry no postage/)).toBeOnTheScreen();
});

it.each([
  [1, true],
  [0, false],
])(
  'offers %i customs declarations when crossesCustomsBorder is %s',
  async (expectedCount, crossesCustomsBorder) => {
    await renderSections({ crossesCustomsBorder });
    await screen.findByText('Documents');

    expect(
      screen.queryAllByRole('button', { name: 'Customs declaration' }),
    ).toHaveLength(expectedCount);
  },
);

it('explains an address that is no longer available', async () => {
  await renderSections({ shippingAddress: null });

  expect(await screen.findByText(/no longer shown/)).toBeOnTheScreen();
});
