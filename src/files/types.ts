export type Paper = 'a4' | 'letter';

export interface PickedFile {
  size: number;
  bytes(): Promise<Uint8Array>;
}

export interface Files {
  /** Set where the print call draws the page margins, so the HTML must not. */
  printerSetsMargins: boolean;
  sharePdf(html: string, paper: Paper, fileName: string): Promise<void>;
  print(html: string, paper: Paper): Promise<void>;
  shareBackup(text: string, fileName: string): Promise<void>;
  /** Null if the user cancels. */
  pickBackup(): Promise<PickedFile | null>;
  /** Deletes the PDFs and backups left in the cache. */
  sweep(): void;
}

/** In points, on every side. */
export const PAGE_MARGIN = 40;
