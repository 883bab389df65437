import ImagePlus from 'lucide-react-native/icons/image-plus';
import { StyleSheet } from 'react-native';

import {
  createPickedImage,
  type FormImage,
} from '../../../domain/forms/formImages';
import { useDisclosure } from '../../hooks/useDisclosure';
import { usePressAction } from '../../hooks/usePressAction';
import { useDeviceServices } from '../../runtime/RuntimeContext';
import { radii, useTheme } from '../../theme';
import { ConfirmSheet, Icon, Touchable } from '../common';
import { ImageUploader } from './ImageUploader';

const LABEL_SUFFIX_BY_STATUS: Record<FormImage['status'], string> = {
  uploading: ', uploading',
  failed: ', upload failed',
  uploaded: '',
};

interface ImageTileProps {
  label: string;
  image: FormImage;
  onUploadSettled(image: FormImage): void;
  onPress(): void;
}

/** Fills its parent. */
export function ImageTile({
  label,
  image,
  onUploadSettled,
  onPress,
}: ImageTileProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label + LABEL_SUFFIX_BY_STATUS[image.status]}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: colors.surface }]}
    >
      <ImageUploader image={image} onSettled={onUploadSettled} />
    </Touchable>
  );
}

interface AddImageTileProps {
  label: string;
  maxImageCount: number;
  hasError?: boolean;
  onPick(images: FormImage[]): void;
}

/** Fills its parent, and opens the photo library. */
export function AddImageTile({
  label,
  maxImageCount,
  hasError,
  onPick,
}: AddImageTileProps) {
  const { colors } = useTheme();
  const { imagePicker } = useDeviceServices();
  const permissionSheet = useDisclosure();
  const color = hasError ? 'error' : 'primaryText';

  async function pickImages() {
    const result = await imagePicker.pickImages(maxImageCount);
    if (result.status === 'picked') {
      onPick(result.images.map(createPickedImage));
    } else if (result.status === 'permissionDenied') {
      permissionSheet.open();
    }
  }

  const { touchableProps } = usePressAction({
    onPress: pickImages,
    requiresConnection: true,
  });

  return (
    <>
      <Touchable
        {...touchableProps}
        aria-label={label}
        style={[styles.tile, styles.addTile, { borderColor: colors[color] }]}
      >
        <Icon icon={ImagePlus} color={color} size={28} />
      </Touchable>
      {permissionSheet.isOpen && (
        <ConfirmSheet
          title="Allow photo access"
          message="Fanfold can't see your photos. Open Settings, allow Photos for Fanfold, then come back and try again."
          confirmLabel="Open Settings"
          variant="primary"
          onConfirm={() => imagePicker.openPermissionSettings()}
          onClose={permissionSheet.close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  addTile: {
    alignItems: 'center',
    borderStyle: 'dashed',
    borderWidth: 1,
    justifyContent: 'center',
  },
  tile: { borderRadius: radii.input, flex: 1, overflow: 'hidden' },
});
