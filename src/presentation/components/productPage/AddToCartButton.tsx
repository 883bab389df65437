import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import {
  buildCartLine,
  canAddCartLine,
  type CartLine,
  MAX_LINE_COUNT,
} from '../../../domain/cart';
import {
  DEFAULT_PURCHASE_VALUES,
  type PurchaseValues,
} from '../../../domain/forms/purchaseForm';
import { resolvePurchaseSelection } from '../../../domain/purchaseSelection';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useOpenCart } from '../../hooks/useOpenCart';
import {
  type PurchaseFormProps,
  usePurchaseSelection,
} from '../../hooks/usePurchaseSelection';
import {
  addCartLine,
  selectCartLines,
  selectCartShop,
} from '../../redux/cartSlice';
import { Button, ConfirmSheet, useToast } from '../common';
import { submitForm } from '../forms';
import { AddedToCartSheet } from './AddedToCartSheet';
import { VariantSheet } from './VariantSheet';

/** Asks for a missing variant, and for consent to replace another shop's items, before adding. */
export function AddToCartButton({
  product,
  form,
  linkRef,
}: PurchaseFormProps & { linkRef?: string }) {
  const dispatch = useDispatch();
  const openCart = useOpenCart();
  const showToast = useToast();
  const cartShop = useSelector(selectCartShop);
  const cartLines = useSelector(selectCartLines);
  const { variant, canAddToCart } = usePurchaseSelection({ product, form });
  const variantSheet = useDisclosure();
  const [unconfirmedLine, setUnconfirmedLine] = useState<CartLine | null>(null);
  const [addedLine, setAddedLine] = useState<CartLine | null>(null);

  function addLine(line: CartLine) {
    dispatch(addCartLine({ shop: product.shop, line, ref: linkRef }));
    form.reset({ ...DEFAULT_PURCHASE_VALUES, variantId: line.variantId });
    setAddedLine(line);
  }

  function handleSubmit(values: PurchaseValues) {
    const selection = resolvePurchaseSelection(product, values, cartLines);
    if (!selection.variant) {
      variantSheet.open();
      return;
    }
    const line = buildCartLine(product, selection.variant, {
      quantity: selection.quantity,
      personalizationText: values.personalizationText || null,
    });
    if (cartShop && cartShop.id !== product.shop.id) {
      setUnconfirmedLine(line);
    } else if (canAddCartLine(cartLines, line)) {
      addLine(line);
    } else {
      showToast(
        `A cart holds up to ${MAX_LINE_COUNT} different items. Check out or remove one first.`,
      );
    }
  }

  function handleVariantSelect(variantId: string) {
    form.setValue('variantId', variantId);
    const selection = resolvePurchaseSelection(
      product,
      form.getValues(),
      cartLines,
    );
    // Otherwise the page now shows why this variant cannot be added as requested.
    if (selection.canAddToCart && !selection.limitMessage) {
      void submitForm(form, handleSubmit);
    }
  }

  return (
    <>
      {canAddToCart ? (
        <Button
          label={
            product.isSoldOut && !variant ? 'Choose an option' : 'Add to cart'
          }
          onPress={() => submitForm(form, handleSubmit)}
        />
      ) : (
        <Button label="In your cart" variant="tonal" onPress={openCart} />
      )}
      {variantSheet.isOpen && (
        <VariantSheet
          variants={product.variants}
          selectedVariantId={null}
          onSelect={handleVariantSelect}
          onClose={variantSheet.close}
        />
      )}
      {unconfirmedLine && cartShop && (
        <ConfirmSheet
          title="Start a new cart?"
          message={`A cart holds items from one shop. Adding this removes your items from ${cartShop.displayName}.`}
          confirmLabel="Replace cart"
          cancelLabel="Keep my cart"
          onConfirm={() => addLine(unconfirmedLine)}
          onClose={() => setUnconfirmedLine(null)}
        />
      )}
      {addedLine && (
        <AddedToCartSheet line={addedLine} onClose={() => setAddedLine(null)} />
      )}
    </>
  );
}
