import { getDocumentAsync } from 'expo-document-picker';

import type { Files } from './types';

const CHUNK_BYTES = 64 * 1024;

let frame: HTMLIFrameElement | undefined;

/** Prints the report itself from a hidden frame. The browser's dialog can save it as a PDF. */
function print(html: string): Promise<void> {
  frame?.remove();
  const report = document.createElement('iframe');
  frame = report;
  report.title = 'Report';
  report.hidden = true;
  report.srcdoc = html;
  return new Promise((resolve) => {
    report.onload = () => {
      resolve();
      report.contentWindow?.print();
    };
    document.body.append(report);
  });
}

async function* chunksOf(file: Blob): AsyncGenerator<Uint8Array> {
  for (let start = 0; start < file.size; start += CHUNK_BYTES)
    yield new Uint8Array(await file.slice(start, start + CHUNK_BYTES).arrayBuffer());
}

let download: string | undefined;

export const files: Files = {
  printerSetsMargins: false,
  sharePdf: print,
  print,

  offersFolder: false,

  startBackup(fileName) {
    // The browser keeps a Blob's bytes outside the page's memory.
    const parts: Blob[] = [];
    return {
      append: (bytes) => void parts.push(new Blob([bytes])),
      async send() {
        files.sweep();
        download = URL.createObjectURL(new Blob(parts, { type: 'application/json' }));
        Object.assign(document.createElement('a'), { href: download, download: fileName }).click();
        return true;
      },
      discard: () => void parts.splice(0),
    };
  },

  async pickBackup() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    if (!file) return null;
    return { size: file.size, chunks: () => chunksOf(file), discard: () => undefined };
  },

  sweep() {
    frame?.remove();
    if (download) URL.revokeObjectURL(download);
  },
};
