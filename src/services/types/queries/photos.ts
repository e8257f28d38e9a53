export interface PhotoQueries {
  /**
   * Those of these files that nothing on this device can still show: no live record, no item
   * deleted since a moment, and no deleted entry or earlier version that is being kept.
   */
  unused(names: readonly string[], deletedSince: number): Promise<string[]>;
}
