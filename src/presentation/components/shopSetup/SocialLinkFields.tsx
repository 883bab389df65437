import Plus from 'lucide-react-native/icons/plus';
import { useFieldArray, useFormContext } from 'react-hook-form';

import type { SocialLinkType } from '../../../data/api/generated/types';
import type { ShopFormValues } from '../../../domain/forms/shopForm';
import { SOCIAL_LINK_LABELS } from '../../../domain/socialLinks';
import { useDisclosure } from '../../hooks/useDisclosure';
import { Button, Column, OptionSheet, Row } from '../common';
import { FieldArrayRow, TextField } from '../forms';

const TYPE_OPTIONS = Object.entries(SOCIAL_LINK_LABELS).map(
  ([type, label]) => ({
    // Object.entries widens the keys to string.
    value: type as SocialLinkType,
    label,
  }),
);

const PLACEHOLDER_BY_TYPE: Partial<Record<SocialLinkType, string>> = {
  discord: 'Invite link',
  website: 'example.com',
};

export function SocialLinkFields() {
  const { control } = useFormContext<ShopFormValues>();
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'socialLinks',
  });
  const typeSheet = useDisclosure();
  const unusedOptions = TYPE_OPTIONS.filter(option =>
    fields.every(({ type }) => type !== option.value),
  );

  return (
    <Column gap="md">
      {fields.map(({ id, type }, index) => (
        <FieldArrayRow
          key={id}
          removeLabel={`Remove ${SOCIAL_LINK_LABELS[type]}`}
          onRemove={() => remove(index)}
        >
          <Column fill>
            <TextField
              control={control}
              name={`socialLinks.${index}.url`}
              label={SOCIAL_LINK_LABELS[type]}
              placeholder={PLACEHOLDER_BY_TYPE[type] ?? '@handle or link'}
              keyboardType="url"
              autoCapitalize="none"
              autoCorrect={false}
            />
          </Column>
        </FieldArrayRow>
      ))}
      <Row>
        <Button
          label="Add a social link"
          icon={Plus}
          variant="tonal"
          size="small"
          disabled={unusedOptions.length === 0}
          onPress={typeSheet.open}
        />
      </Row>
      {typeSheet.isOpen && (
        <OptionSheet
          title="Add a social link"
          options={unusedOptions}
          value={null}
          onSelect={type => append({ type, url: '' })}
          onClose={typeSheet.close}
        />
      )}
    </Column>
  );
}
