import { posix } from 'node:path';
import { Platform } from 'react-native';

/** The paths of the files in the app's own folders. */
export const files = new Set();

const FOLDERS = {
  ios: { cache: '/app/Library/Caches', shared: '/app/tmp' },
  android: { cache: '/app/cache', shared: '/app/cache/Download' },
};

/** Writes where RNShareUtils.m and ShareFiles.java do. */
export async function share({ filenames }) {
  files.add(`${FOLDERS[Platform.OS].shared}/${filenames[0]}`);
  return { success: true };
}

export const fileAccess = {
  Dirs: {
    get CacheDir() {
      return FOLDERS[Platform.OS].cache;
    },
  },
  FileSystem: {
    ls: async folder =>
      [...files]
        .filter(path => posix.dirname(path) === posix.normalize(folder))
        .map(path => posix.basename(path)),
    unlink: async path => files.delete(posix.normalize(path)),
  },
};
