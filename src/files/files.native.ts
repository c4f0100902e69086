import { File } from 'expo-file-system';
import { type FilePrintOptions, printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { cacheFile, OUTBOX, sweepCache } from './cache';
import { hasCode } from './errorCode';
import { pickBackup, startFile } from './transfers';
import { type Files, PAGE_MARGIN, type Paper } from './types';

const PAGE_SIZES = { a4: { width: 595, height: 842 }, letter: { width: 612, height: 792 } };
const margins = { top: PAGE_MARGIN, right: PAGE_MARGIN, bottom: PAGE_MARGIN, left: PAGE_MARGIN };

/** Without `textZoom`, Android scales the page's text by the system font size. Both calls read it. */
const printOptions = (html: string, paper: Paper): FilePrintOptions => ({
  html,
  ...PAGE_SIZES[paper],
  margins,
  textZoom: 100,
});

export const files: Files = {
  printerSetsMargins: Platform.OS === 'ios',
  offersFolder: Platform.OS === 'android',

  async sharePdf(html, paper, fileName) {
    const { uri } = await printToFileAsync(printOptions(html, paper));
    const named = cacheFile(OUTBOX, fileName);
    await new File(uri).move(named);
    await shareAsync(named.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  async print(html, paper) {
    try {
      await printAsync(printOptions(html, paper));
    } catch (error) {
      if (!hasCode(error, 'ERR_PRINT_INCOMPLETE')) throw error;
    }
  },

  async shareText(message) {
    await Share.share({ message });
    return 'offered';
  },

  startFile,
  pickBackup,
  sweep: sweepCache,
};
