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
  /** Ends the file and hands it over. `shared` means by a share sheet, which may not have kept it. */
  handOver(): Promise<{ fileName: string; shared: boolean }>;
  discard(): Promise<void>;
}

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
