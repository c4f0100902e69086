import { getDocumentAsync } from 'expo-document-picker';

import type { Files } from './types';

let frame: HTMLIFrameElement | undefined;

/** Prints the report itself from a hidden frame. The browser's dialog can save it as a PDF. */
function print(html: string): Promise<void> {
  frame?.remove();
  const own = (frame = document.createElement('iframe'));
  own.title = 'Report';
  own.hidden = true;
  own.srcdoc = html;
  return new Promise((resolve) => {
    own.onload = () => {
      resolve();
      own.contentWindow?.print();
    };
    document.body.append(own);
  });
}

let download: string | undefined;

export const files: Files = {
  printerSetsMargins: false,
  sharePdf: print,
  print,

  async shareBackup(text, fileName) {
    files.sweep();
    download = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    Object.assign(document.createElement('a'), { href: download, download: fileName }).click();
  },

  async pickBackup() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return file
      ? { size: file.size, bytes: async () => new Uint8Array(await file.arrayBuffer()) }
      : null;
  },

  sweep() {
    frame?.remove();
    if (download) URL.revokeObjectURL(download);
  },
};
