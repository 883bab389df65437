import { createShopValues } from '../../../domain/forms/shopForm';
import { useToast } from '../../components/common';
import { FormLoader } from '../../components/forms';
import { ShopForm } from '../../components/shopSetup/ShopForm';
import { useOwnShop } from '../../hooks/shops';
import type { StackScreenProps } from '../../navigation/routeParams';

const TITLE = 'Shop settings';

/** Edits the existing shop. */
export function ShopSetupScreen({ navigation }: StackScreenProps<'ShopSetup'>) {
  const shopQuery = useOwnShop();
  const showToast = useToast();

  function handleSaved() {
    showToast('Shop saved');
    navigation.goBack();
  }

  return (
    <FormLoader title={TITLE} query={shopQuery}>
      {shop => (
        <ShopForm
          title={TITLE}
          savedSlug={shop.slug}
          defaultValues={createShopValues(shop)}
          onSaved={handleSaved}
        />
      )}
    </FormLoader>
  );
}
