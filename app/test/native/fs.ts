import * as disk from 'node:fs/promises';

import { scratchFolder } from '../scratchFolder';

export const CachesDirectoryPath = scratchFolder();
export const DocumentDirectoryPath = scratchFolder();
export const TemporaryDirectoryPath = scratchFolder();

const plain = (path: string) => path.replace(/^file:\/\//, '');

export const writeFile = (path: string, text: string, encoding?: any) =>
  disk.writeFile(plain(path), text, encoding);
export const readFile = (path: string, encoding: any = 'utf8') =>
  disk.readFile(plain(path), encoding);
export const copyFile = (from: string, to: string) =>
  disk.copyFile(plain(from), plain(to));
export const moveFile = (from: string, to: string) =>
  disk.rename(plain(from), plain(to));
export const mkdir = (path: string) =>
  disk.mkdir(plain(path), { recursive: true });
export const unlink = (path: string) =>
  disk.rm(plain(path), { recursive: true });
export const exists = (path: string) =>
  disk.access(plain(path)).then(
    () => true,
    () => false,
  );

export default {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  TemporaryDirectoryPath,
  writeFile,
  readFile,
  copyFile,
  moveFile,
  mkdir,
  unlink,
  exists,
};
