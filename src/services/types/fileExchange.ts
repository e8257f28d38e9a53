import type { ByteSink, ByteSource } from '@/domain/transfer/bytes';

export type FileType = 'csv' | 'zip';

export const MEDIA_TYPES = { csv: 'text/csv', zip: 'application/zip' } as const;

export interface OutgoingFile {
  append: ByteSink;
  /** Ends the file and hands it to the user: the share sheet on a phone, a download in a browser. */
  handOver(): Promise<void>;
  discard(): Promise<void>;
}

export interface PickedFile extends ByteSource {
  close(): void;
}

/** Files that leave the app or come into it. None is ever held in memory whole. */
export interface FileExchange {
  create(name: string, type: FileType): Promise<OutgoingFile>;
  /** Null when the user cancels. A browser opens its picker only straight after a press. */
  pick(): Promise<PickedFile | null>;
}
