/** Inbound shipments of a new shop on the real test server, at each stage. */
import type { SaveProductRequest } from '../../src/data/api/generated/types';
import { signInAccount } from './accounts';
import { createCreator, createProduct, TRACKING } from './testData';

export type TestKit = Awaited<ReturnType<typeof createRequestedKit>>;

/** Requests a kit for 10 units of each variant of a new Premium product. */
export async function createRequestedKit(
  productOverrides: Partial<SaveProductRequest> = {},
) {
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
) {
  const kit = await createRequestedKit(productOverrides);
  await kit.staff.api.request('post', '/staff/inbound/{shipment_id}/send-kit', {
    path: { shipment_id: kit.shipment.id },
    body: TRACKING,
  });
  return kit;
}
