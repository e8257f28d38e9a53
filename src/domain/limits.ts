/** Text limits count characters as `lengthOf` does. */
export const LIMITS = {
  quantity: 999,
  itemName: 100,
  itemNote: 2000,
  givenTo: 60,
  /** In a currency's smallest unit. */
  amount: 99_999_999_999,
  categoryName: 40,
  tagName: 30,
  freeTags: 5,
  journalText: 5000,
  goalTarget: 1_000_000,
  startingCount: 1_000_000,
} as const;
