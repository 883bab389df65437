import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';

import { useAddressLines } from '../../hooks/addresses';
import { useOwnShop } from '../../hooks/shops';
import { Card, IconCircle, MenuRow, Section } from '../common';

export function KitAddressSection() {
  const navigation = useNavigation();
  const addressLines = useAddressLines(useOwnShop().data?.returnAddress);
  return (
    <Section title="We send the kit to">
      <Card variant="rows">
        <MenuRow
          title="Your private address"
          subtitle={addressLines.join(', ')}
          leading={<IconCircle icon={MapPin} />}
          onPress={() => navigation.navigate('ShopSetup')}
        />
      </Card>
    </Section>
  );
}
