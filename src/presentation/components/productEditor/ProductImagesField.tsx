import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import {
  type FormImage,
  moveImage,
  restartFailedUpload,
} from '../../../domain/forms/formImages';
import {
  MAX_IMAGE_COUNT,
  type ProductFormValues,
} from '../../../domain/forms/productForm';
import { spacing } from '../../theme';
import { MenuRow, Row } from '../common';
import { Field } from '../forms';
import { ImageActionsSheet } from '../uploads/ImageActionsSheet';
import { AddImageTile, ImageTile } from '../uploads/ImageTiles';
import { UploadFailureNotice } from '../uploads/UploadFailureNotice';

export function ProductImagesField() {
  const { control, getValues } = useFormContext<ProductFormValues>();
  const {
    field: { ref, value: images, onChange },
    fieldState: { error },
  } = useController({ control, name: 'imageIds' });
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const selectedIndex = images.findIndex(({ key }) => key === selectedKey);
  const selectedImage = images[selectedIndex];

  // Uploads and the picker finish after later renders, so both read the current value.
  function replaceImage(updated: FormImage) {
    onChange(
      getValues('imageIds').map(image =>
        image.key === updated.key ? updated : image,
      ),
    );
  }

  function appendImages(pickedImages: FormImage[]) {
    onChange([...getValues('imageIds'), ...pickedImages]);
  }

  return (
    <Field
      focusRef={ref}
      label={`Photos (${images.length} of ${MAX_IMAGE_COUNT})`}
      hint={
        images.length > 1
          ? 'The first is the cover. Tap a photo to move or remove it.'
          : undefined
      }
      errorMessage={error?.message}
    >
      <Row wrap style={styles.grid}>
        {images.map((image, index) => (
          <View key={image.key} style={styles.cell}>
            <ImageTile
              label={`Photo ${index + 1}`}
              image={image}
              onUploadSettled={replaceImage}
              onPress={() => setSelectedKey(image.key)}
            />
          </View>
        ))}
        {images.length < MAX_IMAGE_COUNT && (
          <View style={styles.cell}>
            <AddImageTile
              label="Add photos"
              maxImageCount={MAX_IMAGE_COUNT - images.length}
              hasError={error !== undefined && images.length === 0}
              onPick={appendImages}
            />
          </View>
        )}
      </Row>
      <UploadFailureNotice
        images={images}
        onRetry={() => onChange(images.map(restartFailedUpload))}
      />
      {selectedImage && (
        <ImageActionsSheet
          title={`Photo ${selectedIndex + 1} of ${images.length}`}
          image={selectedImage}
          onRetry={replaceImage}
          onRemove={() =>
            onChange(images.filter(image => image !== selectedImage))
          }
          onClose={() => setSelectedKey(null)}
        >
          <MoveActions
            index={selectedIndex}
            imageCount={images.length}
            onMove={targetIndex => {
              onChange(moveImage(images, selectedImage, targetIndex));
              setSelectedKey(null);
            }}
          />
        </ImageActionsSheet>
      )}
    </Field>
  );
}

interface MoveActionsProps {
  index: number;
  imageCount: number;
  onMove(targetIndex: number): void;
}

function MoveActions({ index, imageCount, onMove }: MoveActionsProps) {
  return (
    <>
      {index > 0 && (
        <MenuRow icon={Star} title="Use as cover" onPress={() => onMove(0)} />
      )}
      {index > 1 && (
        <MenuRow
          icon={ArrowLeft}
          title="Move earlier"
          onPress={() => onMove(index - 1)}
        />
      )}
      {index < imageCount - 1 && (
        <MenuRow
          icon={ArrowRight}
          title="Move later"
          onPress={() => onMove(index + 1)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cell: { aspectRatio: 1, padding: spacing.xs, width: '33.33%' },
  grid: { margin: -spacing.xs },
});
