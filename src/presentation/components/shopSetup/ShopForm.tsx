import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import LayoutList from 'lucide-react-native/icons/layout-list';
import { FormProvider } from 'react-hook-form';

import {
  shopFormSchema,
  type ShopFormValues,
} from '../../../domain/forms/shopForm';
import { currencyOptions } from '../../../domain/regions';
import { useSaveShop } from '../../hooks/shops';
import { Button, type ScreenProps } from '../common';
import {
  ChoiceField,
  FormScreen,
  SelectField,
  submitForm,
  TextField,
  useSchemaForm,
} from '../forms';
import { AccentColorField } from './AccentColorField';
import { BrandingImageFields } from './BrandingImageFields';
import { BrandingPreview } from './BrandingPreview';
import { NameAndSlugFields } from './NameAndSlugFields';
import { PrivateDetailsFields } from './PrivateDetailsFields';
import { SocialLinkFields } from './SocialLinkFields';

const LAYOUT_OPTIONS = [
  {
    value: 'grid',
    label: 'Grid',
    description: 'Two products a row',
    icon: LayoutGrid,
  },
  {
    value: 'list',
    label: 'List',
    description: 'One product a row',
    icon: LayoutList,
  },
];

interface ShopFormProps extends Pick<ScreenProps, 'title' | 'headerAction'> {
  /** Undefined for a new shop. */
  savedSlug?: string;
  defaultValues: ShopFormValues;
  onSaved?(): void;
}

export function ShopForm({
  savedSlug,
  defaultValues,
  onSaved,
  ...screenProps
}: ShopFormProps) {
  const saveShop = useSaveShop();
  const form = useSchemaForm(shopFormSchema, defaultValues);

  function handleSubmit() {
    return submitForm(form, async request => {
      await saveShop.mutateAsync(request);
      onSaved?.();
    });
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        {...screenProps}
        control={form.control}
        footer={
          <Button
            label={savedSlug ? 'Save' : 'Open my shop'}
            requiresConnection
            onPress={handleSubmit}
          />
        }
      >
        <BrandingPreview />
        <NameAndSlugFields savedSlug={savedSlug} />
        <AccentColorField />
        <BrandingImageFields />
        <TextField
          control={form.control}
          name="bio"
          label="Bio"
          placeholder="A line or two for your fans"
          multiline
        />
        <SocialLinkFields />
        <ChoiceField
          control={form.control}
          name="layout"
          label="Layout"
          options={LAYOUT_OPTIONS}
        />
        <SelectField
          control={form.control}
          name="defaultCurrency"
          label="Currency"
          hint="For your sales figures and new products. Fans pay in their own."
          options={currencyOptions}
        />
        <PrivateDetailsFields initialTimeZone={defaultValues.timeZone} />
      </FormScreen>
    </FormProvider>
  );
}
