export type Paper = 'a4' | 'letter';

export interface PickedFile {
  size: number;
  /** Reads from the start each time. */
  chunks(): AsyncIterable<Uint8Array>;
  /** Deletes any copy that the app made. Never throws. */
  discard(): void;
}

export const FILE_TYPES = {
  backup: { mimeType: 'application/json', UTI: 'public.json' },
  spreadsheet: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
};

export type FileKind = keyof typeof FILE_TYPES;

/** `share`: the share sheet, or a download in the browser. `folder`: one that the user picks. */
export type FileDestination = 'share' | 'folder';

/** A file that stays private to the app until it is sent. */
export interface OutgoingFile {
  append(bytes: Uint8Array<ArrayBuffer>): void;
  /** False if the user is known to have cancelled. */
  send(destination: FileDestination): Promise<boolean>;
  /** Never throws. */
  discard(): void;
}

export interface Files {
  /** Set where the print call draws the page margins, so the HTML must not. */
  printerSetsMargins: boolean;
  sharePdf(html: string, paper: Paper, fileName: string): Promise<void>;
  print(html: string, paper: Paper): Promise<void>;
  /**
   * Cancelling is no error. On iOS it may never settle, if the user backs out of the chosen app.
   * A browser with no share sheet copies the text.
   */
  shareText(text: string): Promise<'offered' | 'copied'>;
  /** Set where the share sheet may offer nowhere on the phone itself. */
  offersFolder: boolean;
  startFile(kind: FileKind, fileName: string): OutgoingFile;
  /** Null if the user cancels. */
  pickBackup(): Promise<PickedFile | null>;
  /** Deletes the PDFs, backups and spreadsheets left in the cache. */
  sweep(): void;
}

/** In points, on every side. */
export const PAGE_MARGIN = 40;
