import { fromByteArray } from 'base64-js';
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
