/** Inbound shipments of a new shop on the real test server, at each stage. */
import type {
  CreatorInboundShipment,
  CreatorProduct,
  SaveProductRequest,
} from '../../src/data/api/generated/types';
import { signInAccount, type TestAccount } from './accounts';
import {
  createCreator,
  createProduct,
  type TestCreator,
  TRACKING,
} from './testData';

export interface TestKit {
  creator: TestCreator;
  product: CreatorProduct;
  shipment: CreatorInboundShipment;
  staff: TestAccount;
}

/** Requests a kit for 10 units of each variant of a new Premium product. */
export async function createRequestedKit(
  productOverrides: Partial<SaveProductRequest> = {},
): Promise<TestKit> {
  const creator = await createCreator();
  const product = await createProduct(creator, {
    tier: 'premium',
    stock: 0,
    ...productOverrides,
  });
  const shipment = await creator.api.request('post', '/inbound', {
    body: {
      lines: product.variants.map(({ id }) => ({
        variantId: id,
        quantity: 10,
      })),
    },
  });
  return { creator, product, shipment, staff: await signInAccount('staff') };
}

export async function createSentKit(
  productOverrides: Partial<SaveProductRequest> = {},
): Promise<TestKit> {
  const kit = await createRequestedKit(productOverrides);
  await kit.staff.api.request('post', '/staff/inbound/{shipment_id}/send-kit', {
    path: { shipment_id: kit.shipment.id },
    body: TRACKING,
  });
  return kit;
}
