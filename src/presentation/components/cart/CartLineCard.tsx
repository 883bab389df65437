import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { memo, useState } from 'react';
import { useDispatch } from 'react-redux';

import {
  type CartLine,
  type CartLineStatus,
  getCartLineKey,
} from '../../../domain/cart';
import { joinDetails } from '../../../domain/text';
import { removeCartLine, setCartLineQuantity } from '../../redux/cartSlice';
import {
  Button,
  Card,
  Column,
  IconButton,
  QuantityStepper,
  Row,
  Thumbnail,
  Touchable,
  Typography,
} from '../common';

interface CartLineCardProps extends CartLineStatus {
  line: CartLine;
  shopSlug: string;
}

/** The status props are primitives, so a new quote re-renders only the cards that it changes. */
export const CartLineCard = memo(function CartLineCard({
  line,
  shopSlug,
  unitPriceText,
  availableQuantity,
  limitMessage,
  problemMessage,
}: CartLineCardProps) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [isCapped, setIsCapped] = useState(false);
  const lineKey = getCartLineKey(line);
  const itemName = joinDetails(line.title, line.variantLabel);
  const errorMessage = problemMessage ?? (isCapped ? limitMessage : null);
  const canReduceQuantity =
    availableQuantity > 0 && availableQuantity < line.quantity;

  function changeQuantity(requestedQuantity: number) {
    const quantity = Math.max(
      1,
      Math.min(requestedQuantity, availableQuantity),
    );
    setIsCapped(requestedQuantity > availableQuantity);
    dispatch(setCartLineQuantity({ lineKey, quantity }));
  }

  function openProduct() {
    navigation.navigate('Product', {
      slug: shopSlug,
      productId: line.productId,
    });
  }

  return (
    <Card>
      <Touchable onPress={openProduct}>
        <LineDescription line={line} unitPriceText={unitPriceText} />
      </Touchable>
      <Row justify="space-between">
        <QuantityStepper
          value={line.quantity}
          itemName={itemName}
          onChange={changeQuantity}
        />
        <IconButton
          icon={Trash}
          label={`Remove ${itemName}`}
          onPress={() => dispatch(removeCartLine(lineKey))}
        />
      </Row>
      {errorMessage !== null && (
        <Row wrap justify="space-between" gap="sm">
          <Typography
            variant="label"
            color="error"
            role="alert"
            aria-live="polite"
          >
            {errorMessage}
          </Typography>
          {canReduceQuantity && (
            <Button
              label={`Change to ${availableQuantity}`}
              variant="tonal"
              size="small"
              onPress={() => changeQuantity(availableQuantity)}
            />
          )}
        </Row>
      )}
    </Card>
  );
});

function LineDescription({
  line,
  unitPriceText,
}: Pick<CartLineCardProps, 'line' | 'unitPriceText'>) {
  const details = joinDetails(
    line.variantLabel,
    line.personalizationText && `“${line.personalizationText}”`,
  );
  return (
    <Row gap="md">
      <Thumbnail url={line.thumbnailUrl} size={72} />
      <Column fill>
        <Typography variant="bodyStrong">{line.title}</Typography>
        {details ? (
          <Typography variant="footnote" color="textSecondary">
            {details}
          </Typography>
        ) : null}
        <Typography variant="labelStrong" color="primaryText">
          {line.quantity > 1 ? `${unitPriceText} each` : unitPriceText}
        </Typography>
      </Column>
    </Row>
  );
}
