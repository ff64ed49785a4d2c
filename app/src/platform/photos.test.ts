import { existsSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { Camera } from 'react-native-vision-camera';

import {
  launchCamera,
  launchImageLibrary,
} from '../../test/native/imagePicker';
import { photos } from './photos';

const take = jest.fn(async () => {});
beforeEach(() => take.mockClear());

test('hands over no more pictures than there is room for, and none on cancel', async () => {
  await photos.pick('library', 2, take);
  launchImageLibrary.mockResolvedValueOnce({
    assets: [{ base64: 'AAAA' }, { base64: 'BBBB' }, { base64: 'CCCC' }],
  });
  await photos.pick('library', 2, take);
  expect(take.mock.calls.flat()).toEqual([
    'data:image/jpeg;base64,AAAA',
    'data:image/jpeg;base64,BBBB',
  ]);
});

test('says what to do when the camera is not allowed', async () => {
  jest.spyOn(Camera, 'requestCameraPermission').mockResolvedValueOnce('denied');
  await expect(photos.pick('camera', 1, take)).rejects.toThrow('Settings');
  expect(launchCamera).not.toHaveBeenCalled();
});

test('uploads from a file that is gone afterwards, also when sending fails', async () => {
  let path, contents;
  const sending = photos.asUpload(
    `data:image/jpeg;base64,${btoa('picture')}`,
    async (part: any) => {
      path = fileURLToPath(part.uri);
      contents = readFileSync(path, 'utf8');
      throw new Error('No signal.');
    },
  );
  await expect(sending).rejects.toThrow('No signal.');
  expect(contents).toBe('picture');
  expect(existsSync(path)).toBe(false);
});
