import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import {
  type ShopFormValues,
  suggestSlug,
} from '../../../domain/forms/shopForm';
import { useRuntime } from '../../runtime/RuntimeContext';
import { SwitchField, TextField } from '../forms';

/** In a new shop, which has no `savedSlug`, the slug follows the name until it is edited. */
export function NameAndSlugFields({ savedSlug }: { savedSlug?: string }) {
  const { apiUrl } = useRuntime().config;
  const { control, setValue, clearErrors } = useFormContext<ShopFormValues>();
  const slug = useWatch({ control, name: 'slug' }).trim().toLowerCase();
  const [isSlugSuggested, setIsSlugSuggested] = useState(!savedSlug);

  function handleNameChange(displayName: string) {
    if (isSlugSuggested) {
      setValue('slug', suggestSlug(displayName));
      clearErrors('slug');
    }
  }

  return (
    <>
      <TextField
        control={control}
        name="displayName"
        label="Shop name"
        hint="The only name that fans see."
        autoCapitalize="words"
        autoCorrect={false}
        onChangeText={handleNameChange}
      />
      <TextField
        control={control}
        name="slug"
        label="Shop link"
        placeholder="your-shop"
        hint={`${apiUrl}/s/${slug || 'your-shop'}`}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        onChangeText={() => setIsSlugSuggested(false)}
      />
      {savedSlug !== undefined && slug !== savedSlug && (
        <SwitchField
          control={control}
          name="shouldKeepPreviousLink"
          label="Keep the old link working"
          hint={`Posts and printed QR codes with ${savedSlug} will still open your shop.`}
        />
      )}
    </>
  );
}
