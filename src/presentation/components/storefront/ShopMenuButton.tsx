import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import Link from 'lucide-react-native/icons/link';

import type { PublicShop } from '../../../data/api/generated/types';
import { useCopyText } from '../../hooks/useCopyText';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useSignInRequirement } from '../../hooks/useSignInRequirement';
import { Card, IconButton, MenuRow, Sheet } from '../common';

export function ShopMenuButton({ shop }: { shop: PublicShop }) {
  const navigation = useNavigation();
  const requireSignIn = useSignInRequirement();
  const copyText = useCopyText();
  const sheet = useDisclosure();

  function copyLink() {
    sheet.close();
    copyText(shop.url, 'Link copied');
  }

  function reportShop() {
    sheet.close();
    requireSignIn(() =>
      navigation.navigate('AbuseReportForm', {
        targetType: 'shop',
        targetId: shop.id,
      }),
    );
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label="More"
        variant="floating"
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <Sheet title={shop.displayName} onClose={sheet.close}>
          <Card variant="rows">
            <MenuRow icon={Link} title="Copy link" onPress={copyLink} />
            {!shop.isOwnShop && (
              <MenuRow
                icon={Flag}
                title="Report this shop"
                onPress={reportShop}
              />
            )}
          </Card>
        </Sheet>
      )}
    </>
  );
}
