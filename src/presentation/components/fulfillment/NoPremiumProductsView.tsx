import { useNavigation } from '@react-navigation/native';
import Warehouse from 'lucide-react-native/icons/warehouse';

import { StatusView } from '../common';

export function NoPremiumProductsView() {
  const navigation = useNavigation();
  return (
    <StatusView
      icon={Warehouse}
      title="No Premium products yet"
      message="Choose Premium for a product and we store and ship it. A draft is enough to request a kit."
      action={{
        label: 'Add a product',
        variant: 'tonal',
        requiresConnection: true,
        onPress: () =>
          navigation.navigate('ProductEditor', { tier: 'premium' }),
      }}
    />
  );
}
