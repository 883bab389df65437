import { act, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';

import {
  buildErrorResponse,
  type Handlers,
} from '../../../../tests/support/FakeApiServer';
import { createFakeDeviceServices } from '../../../../tests/support/fakeDeviceServices';
import { renderComponent } from '../../../../tests/support/renderComponent';
import {
  buildLine,
  buildQuote,
  buildQuotedLine,
  SHOP,
} from '../../../../tests/support/storefrontFixtures';
import type { QuoteRequest } from '../../../data/api/generated/types';
import type { CartLine } from '../../../domain/cart';
import type { QuantityStepper } from '../../components/common';
import { addCartLine } from '../../redux/cartSlice';
import { CartScreen } from './CartScreen';

type StepperProps = ComponentProps<typeof QuantityStepper>;

// A card renders its stepper whenever it renders, so a Profiler there measures one card.
const mockRenderedItemNames = new Set<string>();
jest.mock('../../components/common/QuantityStepper', () => {
  const { Profiler } = jest.requireActual('react');
  const actual = jest.requireActual('../../components/common/QuantityStepper');
  return {
    QuantityStepper: (props: StepperProps) => (
      <Profiler
        id={props.itemName}
        onRender={(id: string) => mockRenderedItemNames.add(id)}
      >
        <actual.QuantityStepper {...props} />
      </Profiler>
    ),
  };
});

const TEE = buildLine({ title: 'Tee', quantity: 3, priceMinor: 2975 });
const MUG = buildLine({ title: 'Mug', variantId: 'variant-2' });

/** Quotes each unit at EUR 10.00. */
const handleQuoteRequest: Handlers[string] = ({ body }) => {
  // FakeApiServer types every request body as unknown.
  const { lines } = body as QuoteRequest;
  return {
    body: buildQuote({
      lines: lines.map(({ variantId }) => buildQuotedLine({ variantId })),
      cartTotalMinor: lines.reduce(
        (sum, line) => sum + line.quantity * 1000,
        0,
      ),
    }),
  };
};

async function renderCart(
  lines: CartLine[],
  { handler = handleQuoteRequest, isConnected = true } = {},
) {
  const device = createFakeDeviceServices();
  device.connectivity.setConnected(isConnected);
  const result = await renderComponent(<CartScreen />, {
    device,
    handlers: { 'POST /quotes': handler },
  });
  await act(async () => {
    for (const line of lines) {
      result.runtime.store.dispatch(addCartLine({ shop: SHOP, line }));
    }
  });
  return result;
}

function renderCartWithOneUnitLeft() {
  const problem = {
    code: 'insufficient_stock',
    message: 'Only 1 left',
  } as const;
  const lines = [buildQuotedLine({ availableQuantity: 1, problem })];
  return renderCart([TEE], {
    handler: () => ({ body: buildQuote({ lines, problem }) }),
  });
}

it('shows the quoted price instead of the stored one', async () => {
  await renderCart([TEE]);

  expect(await screen.findByText('€10.00 each')).toBeOnTheScreen();
});

it('re-renders only the line whose quantity changes', async () => {
  const { user } = await renderCart([TEE, MUG]);
  await screen.findByText('€40.00');
  mockRenderedItemNames.clear();

  await user.pressButton('Increase quantity of Mug');
  await screen.findByText('€50.00');

  expect([...mockRenderedItemNames]).toEqual(['Mug']);
});

it('caps the quantity and says why', async () => {
  const { user } = await renderCart([TEE]);
  await screen.findByText('€30.00');

  await user.pressButton('Increase quantity of Tee');

  expect(screen.getByText('Only 3 left')).toBeOnTheScreen();
  expect(screen.getByLabelText('Quantity 3')).toBeOnTheScreen();
});

it('disables checkout when stock has fallen below the quantity', async () => {
  await renderCartWithOneUnitLeft();

  await screen.findByText('Only 1 left');

  expect(screen.getByRole('button', { name: 'Check out' })).toBeDisabled();
});

it('offers to reduce the quantity to the remaining stock', async () => {
  const { user } = await renderCartWithOneUnitLeft();

  await user.pressButton('Change to 1');

  expect(screen.getByLabelText('Quantity 1')).toBeOnTheScreen();
});

it('shows the empty state after the last line is removed', async () => {
  const { user } = await renderCart([TEE]);

  await user.pressButton('Remove Tee');

  expect(screen.getByText('Your cart is empty')).toBeOnTheScreen();
});

it('retries a failed quote', async () => {
  const { user, server } = await renderCart([TEE], {
    handler: () => buildErrorResponse(429),
  });
  await screen.findByText("Prices didn't load");
  server.handlers['POST /quotes'] = handleQuoteRequest;

  await user.pressButton('Retry');

  expect(await screen.findByText('€30.00')).toBeOnTheScreen();
});

it('shows the stored price when it opens offline', async () => {
  await renderCart([TEE], { isConnected: false });

  expect(screen.getByText('€29.75 each')).toBeOnTheScreen();
});

it('disables checkout when the connection is lost', async () => {
  const { device } = await renderCart([TEE]);
  await screen.findByRole('button', { name: 'Check out', disabled: false });

  await act(async () => device.connectivity.setConnected(false));

  expect(screen.getByRole('button', { name: 'Check out' })).toBeDisabled();
});
