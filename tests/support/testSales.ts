/** Orders of a new shop and a new fan on the real test server, at each stage. */
import { signInAccount, type TestAccount } from './accounts';
import {
  createCreator,
  createPaidOrder,
  createProduct,
  createStockedPremiumProduct,
  type TestCreator,
  type TestOrder,
  TRACKING,
} from './testData';

interface TestSale {
  creator: TestCreator;
  fan: TestAccount;
  order: TestOrder;
}

export async function createSale({
  tier = 'basic',
  quantity = 1,
}: { tier?: 'basic' | 'premium'; quantity?: number } = {}): Promise<TestSale> {
  const creator = await createCreator();
  const fan = await signInAccount('fan');
  const product =
    tier === 'premium'
      ? await createStockedPremiumProduct(creator)
      : await createProduct(creator);
  const order = await createPaidOrder(fan, product, {
    lines: [{ variantId: product.variants[0]!.id, quantity }],
  });
  return { creator, fan, order };
}

export async function createShippedSale({
  quantity = 1,
} = {}): Promise<TestSale> {
  const sale = await createSale({ quantity });
  await sale.creator.api.request('patch', '/orders/{order_id}/ship', {
    path: { order_id: sale.order.id },
    body: TRACKING,
  });
  return sale;
}

export async function createSaleWithOpenReturn(): Promise<TestSale> {
  const sale = await createShippedSale();
  const path = { order_id: sale.order.id };
  const { items } = await sale.fan.api.request('get', '/orders/{order_id}', {
    path,
  });
  await sale.fan.api.request('post', '/orders/{order_id}/withdraw', {
    path,
    body: { items: [{ orderItemId: items[0]!.id, quantity: 1 }] },
  });
  return sale;
}
