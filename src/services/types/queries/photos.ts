export interface PhotoQueries {
  /** Those of these files that no item names, where an item deleted since a moment still counts. */
  unused(names: readonly string[], deletedSince: number): Promise<string[]>;
}
