import { CachesDirectoryPath, unlink, writeFile } from 'react-native-fs';
import {
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
} from 'react-native-image-picker';
import { Camera } from 'react-native-vision-camera';

import { newId } from '@gear-tracker/domain';

import {
  base64Of,
  photoQuality,
  type Photos,
  photoSide,
} from './photosContract';

const options = {
  mediaType: 'photo',
  maxWidth: photoSide,
  maxHeight: photoSide,
  quality: photoQuality,
  includeBase64: true,
  // JPEG in place of HEIC, which the server cannot read.
  assetRepresentationMode: 'compatible',
} as const;

const problems = {
  camera_unavailable: 'This device has no camera to use.',
  permission: 'Allow the camera and photos for this app in Settings.',
  others: 'That photo could not be read. Try another.',
};

async function takePicture(): Promise<ImagePickerResponse> {
  // On Android the picker does not ask by itself in an app that also scans.
  if ((await Camera.requestCameraPermission()) !== 'granted')
    return { errorCode: 'permission' };
  return launchCamera(options);
}

export const photos: Photos = {
  async pick(source, most, take) {
    const { assets = [], errorCode } = await (source === 'camera'
      ? takePicture()
      : launchImageLibrary({ ...options, selectionLimit: most }));
    if (errorCode) throw new Error(problems[errorCode]);
    for (const { base64 } of assets.slice(0, most)) {
      if (!base64) throw new Error(problems.others);
      await take(`data:image/jpeg;base64,${base64}`);
    }
  },

  async asUpload(dataUrl, send) {
    // React Native's FormData streams a file from its address.
    const path = `${CachesDirectoryPath}/${newId()}.jpg`;
    await writeFile(path, base64Of(dataUrl), 'base64');
    try {
      const uri = `file://${encodeURI(path)}`;
      const part = { uri, name: 'photo.jpg', type: 'image/jpeg' };
      await send(part as unknown as Blob);
    } finally {
      await unlink(path).catch(() => {});
    }
  },
};
