import {
  errorCodes,
  isErrorWithCode,
  pick,
  types,
} from '@react-native-documents/picker';
import { CachesDirectoryPath, writeFile } from 'react-native-fs';
import Share from 'react-native-share';

import type { Files } from './contracts';

export const files: Files = {
  async shareText({ name, mimeType, text }) {
    // The name becomes part of a path and of a URL.
    const safeName = name.replace(/[^\p{L}\p{N}._-]+/gu, '-');
    const path = `${CachesDirectoryPath}/${safeName}`;
    await writeFile(path, text, 'utf8');
    await Share.open({
      url: `file://${encodeURI(path)}`,
      type: mimeType,
      failOnCancel: false,
    });
  },

  async pickSpreadsheet() {
    try {
      const [file] = await pick({
        type: [types.csv, types.xlsx, types.plainText].flat(),
      });
      const name = file.name ?? 'spreadsheet';
      const type = file.type ?? 'application/octet-stream';
      return {
        name,
        mimeType: type,
        size: file.size ?? 0,
        // React Native's FormData streams the file from its address.
        formPart: { uri: file.uri, name, type } as unknown as Blob,
      };
    } catch (error) {
      const cancelled =
        isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
      if (cancelled) return null;
      throw error;
    }
  },
};
