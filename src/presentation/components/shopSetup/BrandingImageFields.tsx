import { useController, useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { restartFailedUpload } from '../../../domain/forms/formImages';
import type { ShopFormValues } from '../../../domain/forms/shopForm';
import { useDisclosure } from '../../hooks/useDisclosure';
import { Column, Row } from '../common';
import { Field } from '../forms';
import { ImageActionsSheet } from '../uploads/ImageActionsSheet';
import { AddImageTile, ImageTile } from '../uploads/ImageTiles';
import { UploadFailureNotice } from '../uploads/UploadFailureNotice';

const FIELD_NAMES = ['avatarImageId', 'bannerImageId'] as const;
const TILE_SIZE = 80;

export function BrandingImageFields() {
  const { control, getValues, setValue } = useFormContext<ShopFormValues>();
  const images = useWatch({ control, name: FIELD_NAMES });

  function retryUploads() {
    for (const name of FIELD_NAMES) {
      const image = getValues(name);
      setValue(name, image && restartFailedUpload(image));
    }
  }

  return (
    <Column gap="sm">
      <Row align="flex-start" gap="sm">
        <View style={styles.avatar}>
          <BrandingImageField name="avatarImageId" label="Avatar" />
        </View>
        <Column fill>
          <BrandingImageField name="bannerImageId" label="Banner" />
        </Column>
      </Row>
      <UploadFailureNotice images={images} onRetry={retryUploads} />
    </Column>
  );
}

interface BrandingImageFieldProps {
  name: (typeof FIELD_NAMES)[number];
  label: string;
}

function BrandingImageField({ name, label }: BrandingImageFieldProps) {
  const { control } = useFormContext<ShopFormValues>();
  const {
    field: { ref, value: image, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const actionsSheet = useDisclosure();

  return (
    <Field focusRef={ref} label={label} errorMessage={error?.message}>
      <View style={styles.tile}>
        {image ? (
          <ImageTile
            label={label}
            image={image}
            onUploadSettled={onChange}
            onPress={actionsSheet.open}
          />
        ) : (
          <AddImageTile
            label={`Add ${label.toLowerCase()}`}
            maxImageCount={1}
            onPick={([pickedImage]) => onChange(pickedImage ?? null)}
          />
        )}
      </View>
      {image && actionsSheet.isOpen && (
        <ImageActionsSheet
          title={label}
          image={image}
          onRetry={onChange}
          onRemove={() => onChange(null)}
          onClose={actionsSheet.close}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  avatar: { width: TILE_SIZE },
  tile: { height: TILE_SIZE },
});
