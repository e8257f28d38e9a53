/** Where new photos come from. An address is a picture in temporary storage. */
export interface PhotoSource {
  /** Asks the user if the system still allows that, and says whether the camera can be used. */
  requestCamera(): Promise<boolean>;
  /** Opens this app's page in the system's settings. A browser has none. */
  openSettings: (() => void) | null;
  /** The address of a picture from the library, or null when the user backs out. */
  pick(): Promise<string | null>;
  /**
   * Only where the system can end the app while its picker is open: at the next start, what `pick`
   * would have resolved to.
   */
  pendingPick: (() => Promise<string | null>) | null;
  /**
   * The picture as an upright JPEG within the size limit, without its metadata. Uses up the
   * address, and rejects when it is not an image that the device can read.
   */
  toJpeg(address: string): Promise<Uint8Array>;
}
