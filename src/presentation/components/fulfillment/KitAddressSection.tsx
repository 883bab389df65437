import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';

import { formatAddressLines } from '../../../domain/addresses';
import { useOwnShop } from '../../hooks/shops';
import { Card, IconCircle, MenuRow, Section } from '../common';

export function KitAddressSection() {
  const navigation = useNavigation();
  const address = useOwnShop().data?.returnAddress;
  return (
    <Section title="We send the kit to">
      <Card variant="rows">
        <MenuRow
          title="Your private address"
          subtitle={address && formatAddressLines(address).join(', ')}
          leading={<IconCircle icon={MapPin} />}
          onPress={() => navigation.navigate('ShopSetup')}
        />
      </Card>
    </Section>
  );
}
