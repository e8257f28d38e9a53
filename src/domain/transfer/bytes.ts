/** A file that can be read in pieces. A read past the end gives fewer bytes. */
export interface ByteSource {
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
}

/** Appends to a file. The bytes are not changed afterwards, so they may be kept. */
export type ByteSink = (bytes: Uint8Array) => Promise<void>;
