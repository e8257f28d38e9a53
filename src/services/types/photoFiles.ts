/** The JPEG files that items and journal entries name. A name is never reused for other bytes. */
export interface PhotoFiles {
  list(): Promise<string[]>;
  has(name: string): Promise<boolean>;
  /** Null when the file is not on this device. */
  read(name: string): Promise<Uint8Array | null>;
  /** The file appears whole or not at all. */
  write(name: string, bytes: Uint8Array): Promise<void>;
  remove(name: string): Promise<void>;
  /** An address that an image can show (a `file:` address on a phone), or null when missing. */
  address(name: string): Promise<string | null>;
}

/** Removing a photo removes its small version too. */
export interface DevicePhotoFiles extends PhotoFiles {
  /** Small versions, under their photos' names. They can be made again, so nothing carries them. */
  small: PhotoFiles;
}
