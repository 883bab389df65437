import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';

import type { Address } from '../../../data/api/generated/types';
import { useAddressLines } from '../../hooks/addresses';
import { Card, IconCircle, MenuRow, Section } from '../common';

export function ShippingAddressSection({
  address,
}: {
  address: Address | null;
}) {
  const navigation = useNavigation();
  const [, street, ...otherLines] = useAddressLines(address);
  return (
    <Section title="Ship to">
      <Card variant="rows">
        <MenuRow
          leading={<IconCircle icon={MapPin} />}
          title={street ?? 'Add your address'}
          subtitle={
            address ? otherLines.join(', ') : 'Shipping and taxes depend on it'
          }
          onPress={() => navigation.navigate('ShippingAddress')}
        />
      </Card>
    </Section>
  );
}
