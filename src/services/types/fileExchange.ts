import type { ByteSink, ByteSource } from '@/domain/transfer/bytes';

export const MEDIA_TYPES = {
  csv: 'text/csv',
  zip: 'application/zip',
  png: 'image/png',
  html: 'text/html',
} as const;

export type FileType = keyof typeof MEDIA_TYPES;

export interface OutgoingFile {
  append: ByteSink;
  /**
   * Ends the file and hands it over. `shared` means in a way that may not have kept it, such as a
   * share sheet. Null when the user is known to have cancelled.
   */
  handOver(): Promise<{ fileName: string; shared: boolean } | null>;
  discard(): Promise<void>;
}

/** Resolves on the user's next tap, to whether they still want the file. */
export type AskForTap = (fileName: string) => Promise<boolean>;

export interface PickedFile extends ByteSource {
  name: string;
  close(): void;
}

/** Files that leave the app or come into it. None is ever held in memory whole. */
export interface FileExchange {
  /** Null when the user is asked where to put it, and cancels. */
  create(name: string, type: FileType): Promise<OutgoingFile | null>;
  /** Null when the user cancels. A browser opens its picker only straight after a press. */
  pick(): Promise<PickedFile | null>;
}
