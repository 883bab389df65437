import { FormProvider, useFormContext } from 'react-hook-form';

import type { ProductStatus } from '../../../data/api/generated/types';
import {
  productFormSchema,
  type ProductFormValues,
} from '../../../domain/forms/productForm';
import type { EditableProduct } from '../../../domain/products';
import { Button, Notice, Row } from '../common';
import { FormScreen, TextField, useSchemaForm } from '../forms';
import { PriceFields } from './PriceFields';
import { ProductImagesField } from './ProductImagesField';
import { ReleaseSection } from './ReleaseSection';
import { ShippingFields } from './ShippingFields';
import { TierField } from './TierField';
import { useIsBasicTier } from './useIsBasicTier';
import { useSubmitProduct } from './useSubmitProduct';
import { VariantFields, VariantListError } from './VariantFields';

interface ProductFormProps {
  title: string;
  /** Undefined for a new product. */
  product?: EditableProduct;
  defaultValues: ProductFormValues;
  onSaved(): void;
}

export function ProductForm({
  title,
  product,
  defaultValues,
  onSaved,
}: ProductFormProps) {
  const form = useSchemaForm(productFormSchema, defaultValues);
  const submitProduct = useSubmitProduct(form, product?.id, onSaved);

  return (
    <FormProvider {...form}>
      <FormScreen
        title={title}
        control={form.control}
        footer={
          <>
            <VariantListError />
            <SaveButtons product={product} onSave={submitProduct} />
          </>
        }
      >
        {product?.takedownReason ? (
          <Notice
            tone="error"
            title="We took this product down, so it can't be published"
            message={product.takedownReason}
          />
        ) : null}
        <ProductImagesField />
        <TextField control={form.control} name="title" label="Title" />
        <PriceFields />
        <TierField product={product} />
        <ShippingFields />
        <VariantFields />
        <TextField
          control={form.control}
          name="description"
          label="Description"
          placeholder="Material, fit, the story behind it"
          multiline
        />
        <PersonalizationField />
        <ReleaseSection
          isEditionSizeLocked={product?.canChangeEditionSize === false}
        />
      </FormScreen>
    </FormProvider>
  );
}

function PersonalizationField() {
  const { control } = useFormContext<ProductFormValues>();
  return (
    useIsBasicTier() && (
      <TextField
        control={control}
        name="personalizationPrompt"
        label="Personalization question (optional)"
        placeholder="Who should I sign it for?"
        hint="Fans answer it when they order."
      />
    )
  );
}

interface SaveButtonsProps {
  product: EditableProduct | undefined;
  onSave(status: ProductStatus): Promise<void>;
}

function SaveButtons({ product, onSave }: SaveButtonsProps) {
  const isPublished = product?.status === 'published';
  return (
    <Row align="stretch" gap="sm">
      <Button
        label={isPublished ? 'Unpublish' : 'Save draft'}
        variant="tonal"
        fill
        requiresConnection
        onPress={() => onSave('draft')}
      />
      <Button
        label={isPublished ? 'Save' : 'Publish'}
        fill
        requiresConnection
        disabled={Boolean(product?.takedownReason)}
        onPress={() => onSave('published')}
      />
    </Row>
  );
}
