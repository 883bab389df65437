import { act, screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';

import {
  PRODUCT_ROUTE,
  renderStorefront,
} from '../../../../tests/support/renderStorefront';
import {
  buildLine,
  buildProduct,
  buildVariant,
  OTHER_SHOP,
  SHOP,
} from '../../../../tests/support/storefrontFixtures';
import type { PublicProduct } from '../../../data/api/generated/types';
import { addCartLine, selectCartLines } from '../../redux/cartSlice';

const SIZES = [
  buildVariant({ id: 'medium', label: 'M' }),
  buildVariant({ id: 'large', label: 'L', availableQuantity: 0 }),
];

async function renderProduct(overrides: Partial<PublicProduct> = {}) {
  const result = await renderStorefront('s/run-with-me/p/product-1', {
    [PRODUCT_ROUTE]: () => ({ body: buildProduct(overrides) }),
  });
  return {
    ...result,
    getCartLines: () => selectCartLines(result.store.getState()),
  };
}

it('asks for a variant and then adds it', async () => {
  const { user, getCartLines } = await renderProduct({ variants: SIZES });

  await user.pressButton('Add to cart');
  await user.chooseOption('M');

  expect(getCartLines()).toMatchObject([{ variantId: 'medium', quantity: 1 }]);
});

it('offers a restock alert instead of adding a sold-out variant', async () => {
  const { user, getCartLines } = await renderProduct({ variants: SIZES });

  await user.pressButton('Add to cart');
  await user.chooseOption(/Sold out/);

  expect(screen.getByRole('button', { name: 'Notify me' })).toBeOnTheScreen();
  expect(getCartLines()).toEqual([]);
});

it('counts the unit in the cart when it caps the quantity', async () => {
  const { user } = await renderProduct({
    variants: [buildVariant({ availableQuantity: 2 })],
  });
  await user.pressButton('Add to cart');
  await user.pressButton('Keep shopping');

  await user.pressButton('Increase quantity');

  expect(screen.getByRole('alert')).toHaveTextContent('Only 2 left');
  expect(screen.getByLabelText('Quantity 1')).toBeOnTheScreen();
});

describe('with 50 lines in the cart', () => {
  async function renderWithFullCart(variantId: string) {
    const result = await renderProduct({
      variants: [buildVariant({ id: variantId })],
    });
    await act(async () => {
      for (let index = 0; index < 50; index++) {
        const line = buildLine({ variantId: `variant-${index}` });
        result.store.dispatch(addCartLine({ shop: SHOP, line }));
      }
    });
    return result;
  }

  it('refuses another line', async () => {
    const { user, getCartLines } = await renderWithFullCart('variant-50');

    await user.pressButton('Add to cart');

    await screen.findByText(/^A cart holds up to 50 different items/);
    expect(getCartLines()).toHaveLength(50);
  });

  it('adds a unit to an existing line', async () => {
    const { user, getCartLines } = await renderWithFullCart('variant-0');

    await user.pressButton('Add to cart');

    expect(getCartLines()[0]?.quantity).toBe(2);
  });
});

it('says that reserved units may come back', async () => {
  const variant = buildVariant({
    availableQuantity: 0,
    hasPendingReservations: true,
  });

  await renderProduct({ variants: [variant] });

  expect(await screen.findByText(/some may come back/)).toBeOnTheScreen();
});

it("does not sell a product that does not ship to the fan's country", async () => {
  await renderProduct({ shipsToCountry: false, minimumShippingMinor: null });

  await screen.findByText("Doesn't ship to Germany");

  expect(screen.queryByText('Add to cart')).toBeNull();
});

describe('personalization', () => {
  it('is added to the line, trimmed', async () => {
    const { user, getCartLines } = await renderProduct({
      personalizationPrompt: 'Dedication',
    });

    await user.fillField('Dedication', ' For Ana 🎉 ');
    await user.pressButton('Add to cart');

    expect(getCartLines()).toMatchObject([
      { personalizationText: 'For Ana 🎉' },
    ]);
  });

  it('is refused above 200 characters', async () => {
    const { user, getCartLines } = await renderProduct({
      personalizationPrompt: 'Dedication',
    });

    await user.fillField('Dedication', 'a'.repeat(201));
    await user.pressButton('Add to cart');

    expect(screen.getByText('Use at most 200 characters.')).toBeOnTheScreen();
    expect(getCartLines()).toEqual([]);
  });
});

it.each([
  ['Replace cart', 'Sunrise Tee'],
  ['Keep my cart', 'Moss Pin'],
])(
  'with another shop\'s item in the cart, "%s" leaves %s',
  async (buttonName, expectedTitle) => {
    const { user, store, getCartLines } = await renderProduct();
    const line = buildLine({ variantId: 'pin', title: 'Moss Pin' });
    await act(async () =>
      store.dispatch(addCartLine({ shop: OTHER_SHOP, line })),
    );

    await user.pressButton('Add to cart');
    await user.pressButton(buttonName);

    expect(getCartLines()).toMatchObject([{ title: expectedTitle }]);
  },
);

describe("a release that has passed only on the device's clock", () => {
  const release = {
    serverTime: '2020-01-01T12:00:00Z',
    releaseAt: '2020-01-03T16:30:00Z',
  };

  it('counts down', async () => {
    await renderProduct(release);

    expect(await screen.findByText('2 d 4 h')).toBeOnTheScreen();
  });

  it('is not for sale', async () => {
    await renderProduct(release);
    await screen.findByText('On sale in');

    expect(screen.queryByText('Add to cart')).toBeNull();
  });

  it('goes on sale without another request', async () => {
    const { server } = await renderProduct(release);
    await screen.findByText('On sale in');
    const afterReleaseMs = addDays(Date.now(), 3).getTime();

    const clock = jest.spyOn(Date, 'now').mockReturnValue(afterReleaseMs);
    await screen.findByText('Add to cart').finally(() => clock.mockRestore());

    expect(server.getRequests(PRODUCT_ROUTE)).toHaveLength(1);
  });
});
