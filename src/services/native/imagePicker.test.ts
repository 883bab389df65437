import type { ImagePickerResponse } from 'react-native-image-picker';

import { createImagePicker } from './imagePicker';

function pickOneImage(response: ImagePickerResponse) {
  return createImagePicker(async () => response).pickImages(1);
}

it('omits the original file name', async () => {
  const assets = [
    { uri: 'file:///cache/1.png', type: 'image/png', fileName: 'Jane Doe.png' },
  ];

  expect(await pickOneImage({ assets })).toEqual({
    status: 'picked',
    images: [
      { uri: 'file:///cache/1.png', mimeType: 'image/png', fileName: 'photo' },
    ],
  });
});

it('drops the images beyond maxImageCount', async () => {
  const assets = [
    { uri: 'file:///cache/1.jpg' },
    { uri: 'file:///cache/2.jpg' },
  ];

  expect(await pickOneImage({ assets })).toMatchObject({
    images: [{ uri: 'file:///cache/1.jpg' }],
  });
});

it('reports a dismissed picker', async () => {
  expect(await pickOneImage({ didCancel: true })).toEqual({
    status: 'cancelled',
  });
});

it('reports a denied permission', async () => {
  expect(await pickOneImage({ errorCode: 'permission' })).toEqual({
    status: 'permissionDenied',
  });
});

it('rejects on any other error', async () => {
  await expect(
    pickOneImage({ errorCode: 'others', errorMessage: 'Activity error' }),
  ).rejects.toThrow('launchImageLibrary failed: Activity error');
});
