import { fromByteArray } from 'base64-js';
import Share from 'react-native-share';
import { utf8Of } from '../text/utf8';

/** Opens the share sheet with a file, which can go to Excel, to Files or into a mail. */
export async function sendCsv(fileName: string, text: string): Promise<void> {
  await Share.open({
    // With `url` and `filename`, Android adds an extension to the name and iOS does not.
    urls: [`data:text/csv;base64,${fromByteArray(utf8Of(text))}`],
    filenames: [fileName],
    type: 'text/csv',
    // The library's file provider covers only the app's internal cache.
    useInternalStorage: true,
    failOnCancel: false,
  });
}
