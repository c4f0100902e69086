import { getDocumentAsync } from 'expo-document-picker';

import { FILE_TYPES, type Files } from './types';

const CHUNK_BYTES = 64 * 1024;
/** Making a Blob waits on another process of the browser, so each one holds many chunks. */
const BLOB_BYTES = 1024 * 1024;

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
  for (let blobStart = 0; blobStart < file.size; blobStart += BLOB_BYTES) {
    const bytes = new Uint8Array(await file.slice(blobStart, blobStart + BLOB_BYTES).arrayBuffer());
    for (let start = 0; start < bytes.length; start += CHUNK_BYTES)
      yield bytes.subarray(start, start + CHUNK_BYTES);
  }
}

let download: string | undefined;

export const files: Files = {
  printerSetsMargins: false,
  sharePdf: print,
  print,

  async shareText(text) {
    if (!navigator.share) {
      await navigator.clipboard.writeText(text);
      return 'copied';
    }
    try {
      await navigator.share({ text });
    } catch (error) {
      const isCancelled = error instanceof DOMException && error.name === 'AbortError';
      if (!isCancelled) throw error;
    }
    return 'offered';
  },

  offersFolder: false,

  startFile(kind, fileName) {
    // The browser keeps a Blob's bytes outside the page's memory.
    const blobs: Blob[] = [];
    const waiting: Uint8Array<ArrayBuffer>[] = [];
    let waitingBytes = 0;
    return {
      append(bytes) {
        waiting.push(bytes);
        waitingBytes += bytes.length;
        if (waitingBytes < BLOB_BYTES) return;
        blobs.push(new Blob(waiting.splice(0)));
        waitingBytes = 0;
      },
      async send() {
        files.sweep();
        const file = new Blob([...blobs, ...waiting], { type: FILE_TYPES[kind].mimeType });
        download = URL.createObjectURL(file);
        Object.assign(document.createElement('a'), { href: download, download: fileName }).click();
        return true;
      },
      discard: () => void blobs.splice(0),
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
