import Globe from 'lucide-react-native/icons/globe';

import { getCountryName } from '../../../domain/regions';
import { joinDetails } from '../../../domain/text';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useRegion } from '../../hooks/useRegion';
import { Card, MenuRow, Section } from '../common';
import { RegionSheet } from '../storefront/RegionSheet';

export function ShoppingMenu() {
  const { country, currency } = useRegion();
  const regionSheet = useDisclosure();

  return (
    <Section title="Shopping">
      <Card variant="rows">
        <MenuRow
          icon={Globe}
          title="Country and currency"
          subtitle={joinDetails(getCountryName(country), currency)}
          onPress={regionSheet.open}
        />
      </Card>
      {regionSheet.isOpen && <RegionSheet onClose={regionSheet.close} />}
    </Section>
  );
}
