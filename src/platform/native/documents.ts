import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { Documents } from '../documents';

const A4_POINTS = { width: 595, height: 842 };
/** For iOS. Android takes its margins from the document's `@page` rule. */
const MARGIN_POINTS = { top: 40, right: 40, bottom: 40, left: 40 };
/** Where expo-print writes, so deleting it also removes a file that was never renamed. */
const PRINT_DIRECTORY_NAME = 'Print';

export function createDocuments(): Documents {
  return {
    async sharePdf({ fileName, html }) {
      const { uri } = await printToFileAsync({
        html,
        ...A4_POINTS,
        margins: MARGIN_POINTS,
        // Android's WebView would otherwise apply the system's font size to the page.
        textZoom: 100,
      });
      const namedFile = new File(Paths.cache, PRINT_DIRECTORY_NAME, fileName);
      await new File(uri).move(namedFile, { overwrite: true });
      // The file stays: the receiving app may read it after the sheet closes.
      await shareAsync(namedFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
    },

    async shareTextFile({ fileName, mimeType, text }) {
      const file = new File(Paths.cache, PRINT_DIRECTORY_NAME, fileName);
      file.create({ intermediates: true, overwrite: true });
      file.write(text);
      await shareAsync(file.uri, { mimeType });
    },

    async deleteAllDocuments() {
      const directory = new Directory(Paths.cache, PRINT_DIRECTORY_NAME);
      if (directory.exists) directory.delete();
    },
  };
}
