import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { StyleSheet, View } from 'react-native';

import type { PublicVariant } from '../../../data/api/generated/types';
import { formatDateTime } from '../../../domain/dates';
import { useSetRestockAlert } from '../../hooks/follows';
import {
  type PurchaseFormProps,
  usePurchaseSelection,
} from '../../hooks/usePurchaseSelection';
import { useRemainingSeconds } from '../../hooks/useRemainingSeconds';
import { useSignInRequirement } from '../../hooks/useSignInRequirement';
import { radii, sizes, spacing, useTheme } from '../../theme';
import {
  Button,
  Column,
  IconButton,
  Row,
  Typography,
  useToast,
} from '../common';
import { AddToCartButton } from './AddToCartButton';

interface ProductFooterProps extends PurchaseFormProps {
  /** On the device's clock. Null for a product that is already released. */
  releaseTimeMs: number | null;
  linkRef?: string;
}

export function ProductFooter(props: ProductFooterProps) {
  const navigation = useNavigation();
  const requireSignIn = useSignInRequirement();
  const { id, shop, title, isOwnShop } = props.product;

  function openThread() {
    navigation.navigate('Thread', { productId: id, productTitle: title });
  }

  return (
    <Row gap="sm">
      {!isOwnShop && (
        <IconButton
          icon={MessageCircle}
          label={`Message ${shop.displayName}`}
          variant="tonal"
          size={sizes.button}
          onPress={() => requireSignIn(openThread)}
        />
      )}
      <Column fill>
        <PrimaryAction {...props} />
      </Column>
    </Row>
  );
}

function PrimaryAction({
  product,
  form,
  releaseTimeMs,
  linkRef,
}: ProductFooterProps) {
  const { variant } = usePurchaseSelection({ product, form });
  const isUpcoming = useRemainingSeconds(releaseTimeMs ?? 0) > 0;

  if (isUpcoming && product.releaseAt) {
    return <StatusPill text={`On sale ${formatDateTime(product.releaseAt)}`} />;
  }
  if (!product.shipsToCountry) {
    return <StatusPill text="Not available in your country" />;
  }
  if (variant?.availableQuantity === 0) {
    return <RestockAlertButton productId={product.id} variant={variant} />;
  }
  return <AddToCartButton product={product} form={form} linkRef={linkRef} />;
}

/** Replaces the button with the reason why there is none. A disabled label would lack contrast. */
function StatusPill({ text }: { text: string }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.statusPill, { backgroundColor: colors.surface }]}>
      <Typography variant="bodyStrong" color="textSecondary" align="center">
        {text}
      </Typography>
    </View>
  );
}

interface RestockAlertButtonProps {
  productId: string;
  variant: PublicVariant;
}

function RestockAlertButton({ productId, variant }: RestockAlertButtonProps) {
  const requireSignIn = useSignInRequirement();
  const showToast = useToast();
  const { mutateAsync: setRestockAlert } = useSetRestockAlert(
    productId,
    variant.id,
  );

  async function enableAlert() {
    await setRestockAlert(true);
    showToast("We'll email you when it's back.");
  }

  return variant.hasRestockAlert ? (
    <Button
      label="Stop notifying me"
      icon={BellOff}
      variant="tonal"
      onPress={() => setRestockAlert(false)}
      requiresConnection
    />
  ) : (
    <Button
      label="Notify me"
      icon={Bell}
      onPress={() => requireSignIn(enableAlert)}
      requiresConnection
    />
  );
}

const styles = StyleSheet.create({
  statusPill: {
    borderRadius: radii.pill,
    justifyContent: 'center',
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
  },
});
