import { fromByteArray } from 'base64-js';
import { Platform } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';
import Share from 'react-native-share';
import { utf8Of } from '../text/utf8';

/** Opens the share sheet with a file, which can go to another app, to Files or into a mail. */
export async function sendFile(fileName: string, type: string, text: string): Promise<void> {
  await Share.open({
    // With `url` and `filename`, Android adds an extension to the name and iOS does not.
    urls: [`data:${type};base64,${fromByteArray(utf8Of(text))}`],
    filenames: [fileName],
    type,
    // The library's file provider covers only the app's internal cache.
    useInternalStorage: true,
    failOnCancel: false,
  });
}

/** The share library leaves each file behind. It cannot go at once, since on Android the other app reads it later. */
export async function removeSentFiles(): Promise<void> {
  const folder = `${Dirs.CacheDir}/${Platform.OS === 'ios' ? '../../tmp' : 'Download'}`;
  const names = await FileSystem.ls(folder).catch(() => []);
  const sent = names.filter(name => /\.(csv|json)$/.test(name));
  // One that stays is tried again at the next start.
  await Promise.allSettled(sent.map(name => FileSystem.unlink(`${folder}/${name}`)));
}
