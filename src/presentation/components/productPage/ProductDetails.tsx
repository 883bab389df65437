import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Hash from 'lucide-react-native/icons/hash';
import Truck from 'lucide-react-native/icons/truck';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactNode } from 'react';

import type { PublicProduct } from '../../../data/api/generated/types';
import { formatMoney } from '../../../domain/money';
import { formatPurchaseLimit } from '../../../domain/purchaseSelection';
import { getCountryName } from '../../../domain/regions';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useRegion } from '../../hooks/useRegion';
import { useSignInRequirement } from '../../hooks/useSignInRequirement';
import { sizes } from '../../theme';
import { Button, Column, Divider, Icon, Row, Typography } from '../common';
import { RegionSheet } from '../storefront/RegionSheet';

export function ProductDetails({ product }: { product: PublicProduct }) {
  return (
    <Column gap="sm">
      {product.description ? (
        <Typography color="textSecondary">{product.description}</Typography>
      ) : null}
      {product.editionSize !== null && (
        <DetailRow
          icon={Hash}
          text={`Numbered edition of ${product.editionSize}`}
        />
      )}
      {product.purchaseLimit !== null && (
        <DetailRow
          icon={UserCheck}
          text={formatPurchaseLimit(product.purchaseLimit)}
        />
      )}
      <ShippingRow product={product} />
      {!product.isOwnShop && (
        <>
          <Divider />
          <ReportButton productId={product.id} />
        </>
      )}
    </Column>
  );
}

function ShippingRow({
  product: { minimumShippingMinor, currency },
}: {
  product: PublicProduct;
}) {
  const countryName = getCountryName(useRegion().country);
  const regionSheet = useDisclosure();
  const text =
    minimumShippingMinor === null
      ? `Doesn't ship to ${countryName}`
      : `Ships to ${countryName} from ${formatMoney(minimumShippingMinor, currency)}`;
  return (
    <DetailRow icon={Truck} text={text}>
      <Button
        label="Change"
        accessibilityLabel="Change country and currency"
        variant="link"
        size="small"
        onPress={regionSheet.open}
      />
      {regionSheet.isOpen && <RegionSheet onClose={regionSheet.close} />}
    </DetailRow>
  );
}

interface DetailRowProps {
  icon: LucideIcon;
  text: string;
  children?: ReactNode;
}

function DetailRow({ icon, text, children }: DetailRowProps) {
  return (
    <Row gap="sm">
      <Icon icon={icon} color="primaryText" size={sizes.smallIcon} />
      <Column fill>
        <Typography>{text}</Typography>
      </Column>
      {children}
    </Row>
  );
}

function ReportButton({ productId }: { productId: string }) {
  const navigation = useNavigation();
  const requireSignIn = useSignInRequirement();
  return (
    <Button
      label="Report this product"
      variant="link"
      size="small"
      onPress={() =>
        requireSignIn(() =>
          navigation.navigate('AbuseReportForm', {
            targetType: 'product',
            targetId: productId,
          }),
        )
      }
    />
  );
}
