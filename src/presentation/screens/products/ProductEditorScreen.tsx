import type { Tier } from '../../../data/api/generated/types';
import {
  createBlankProductValues,
  createProductValues,
} from '../../../domain/forms/productForm';
import { FormLoader } from '../../components/forms';
import { ProductForm } from '../../components/productEditor/ProductForm';
import { useEditableProduct } from '../../hooks/products';
import { useOwnShop } from '../../hooks/shops';
import type { StackScreenProps } from '../../navigation/routeParams';

export function ProductEditorScreen({
  route,
  navigation,
}: StackScreenProps<'ProductEditor'>) {
  const { productId, tier = 'basic' } = route.params ?? {};

  function showProducts() {
    // An edit keeps the list's filter. A new product resets it, because it could hide the product.
    navigation.popTo('Home', {
      screen: 'Products',
      merge: productId !== undefined,
    });
  }

  return productId === undefined ? (
    <NewProductEditor tier={tier} onSaved={showProducts} />
  ) : (
    <ExistingProductEditor
      key={productId}
      productId={productId}
      onSaved={showProducts}
    />
  );
}

function NewProductEditor({ tier, onSaved }: { tier: Tier; onSaved(): void }) {
  const title = 'New product';
  const shopQuery = useOwnShop();
  return (
    <FormLoader title={title} query={shopQuery}>
      {shop => (
        <ProductForm
          title={title}
          defaultValues={{
            ...createBlankProductValues(shop.defaultCurrency),
            tier,
          }}
          onSaved={onSaved}
        />
      )}
    </FormLoader>
  );
}

function ExistingProductEditor({
  productId,
  onSaved,
}: {
  productId: string;
  onSaved(): void;
}) {
  const title = 'Edit product';
  const productQuery = useEditableProduct(productId);
  return (
    <FormLoader title={title} query={productQuery}>
      {product => (
        <ProductForm
          title={title}
          product={product}
          defaultValues={createProductValues(product)}
          onSaved={onSaved}
        />
      )}
    </FormLoader>
  );
}
