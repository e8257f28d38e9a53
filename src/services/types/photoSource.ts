/** Where new photos come from. An address is a picture in temporary storage. */
export interface PhotoSource {
  /** Asks the user if the system still allows that, and says whether the camera can be used. */
  requestCamera(): Promise<boolean>;
  /** Opens this app's page in the system's settings. A browser has none. */
  openSettings: (() => void) | null;
  /** The addresses of pictures from the library. A browser lets the user choose more than `most`. */
  pick(most: number): Promise<string[]>;
  /**
   * Only where the system can end the app while its picker is open: at the next start, what `pick`
   * would have resolved to.
   */
  pendingPick: (() => Promise<string[]>) | null;
  /**
   * The picture as an upright JPEG within the size limit, without its metadata. Uses up the
   * address, and rejects when it is not an image that the device can read.
   */
  toJpeg(address: string): Promise<Uint8Array>;
  /** The small version of a stored photo, whose address stays good. */
  toSmallJpeg(address: string): Promise<Uint8Array>;
}
