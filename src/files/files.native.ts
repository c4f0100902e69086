import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { type Files, PAGE_MARGIN } from './types';

const PAGE_SIZES = { a4: { width: 595, height: 842 }, letter: { width: 612, height: 792 } };
const margins = { top: PAGE_MARGIN, right: PAGE_MARGIN, bottom: PAGE_MARGIN, left: PAGE_MARGIN };
const OUTBOX = 'Outbox';
/** Ours, and the folders in which expo-print and expo-document-picker leave their copies. */
const CACHE_FOLDERS = [OUTBOX, 'Print', 'DocumentPicker'];

/** In the cache, which the phone does not back up. */
function outgoing(fileName: string): File {
  const folder = new Directory(Paths.cache, OUTBOX);
  folder.create({ idempotent: true });
  const file = new File(folder, fileName);
  if (file.exists) file.delete();
  return file;
}

const isCancelledPrint = (error: unknown): boolean =>
  error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';

export const files: Files = {
  printerSetsMargins: Platform.OS === 'ios',

  async sharePdf(html, paper, fileName) {
    const { uri } = await printToFileAsync({ html, ...PAGE_SIZES[paper], margins });
    const named = outgoing(fileName);
    await new File(uri).move(named);
    await shareAsync(named.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  async print(html, paper) {
    try {
      await printAsync({ html, ...PAGE_SIZES[paper], margins });
    } catch (error) {
      if (!isCancelledPrint(error)) throw error;
    }
  },

  async shareBackup(text, fileName) {
    const file = outgoing(fileName);
    file.create();
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  async pickBackup() {
    // Any type: mail and chat apps often relabel JSON. Android can read the original in place.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: Platform.OS === 'ios' });
    if (!assets?.[0]) return null;
    const file = new File(assets[0].uri);
    return { size: assets[0].size ?? file.size, bytes: () => file.bytes() };
  },

  sweep() {
    for (const name of CACHE_FOLDERS) {
      const folder = new Directory(Paths.cache, name);
      if (folder.exists) folder.delete();
    }
  },
};
