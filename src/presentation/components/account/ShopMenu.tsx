import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import Settings from 'lucide-react-native/icons/settings';
import TicketPercent from 'lucide-react-native/icons/ticket-percent';
import Wallet from 'lucide-react-native/icons/wallet';

import { useOwnShop } from '../../hooks/shops';
import { Card, MenuRow, Section } from '../common';

export function ShopMenu() {
  const navigation = useNavigation();
  const shop = useOwnShop().data;
  const isSuspended = shop !== undefined && shop.suspensionReason !== null;

  return (
    <Section title="Your shop">
      <Card variant="rows">
        <MenuRow
          icon={Settings}
          title="Shop settings"
          onPress={() => navigation.navigate('ShopSetup')}
        />
        <MenuRow
          icon={Eye}
          title="View your shop"
          subtitle={isSuspended ? 'Hidden while it is suspended' : null}
          disabled={!shop || isSuspended}
          onPress={() =>
            shop && navigation.navigate('Shop', { slug: shop.slug })
          }
        />
        <MenuRow
          icon={TicketPercent}
          title="Discount codes"
          onPress={() => navigation.navigate('DiscountCodes')}
        />
        <MenuRow
          icon={Wallet}
          title="Payouts"
          onPress={() => navigation.navigate('Payouts')}
        />
      </Card>
    </Section>
  );
}
