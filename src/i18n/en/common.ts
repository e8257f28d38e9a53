export const common = {
  appName: 'Decluttering Tracker',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  menu: 'More actions',
  save: 'Save',
  done: 'Done',
  delete: 'Delete',
  undo: 'Undo',
  retry: 'Retry',
  dismiss: 'Dismiss',
  loading: 'Loading',
  clearSearch: 'Clear search',
  today: 'Today',
  yesterday: 'Yesterday',
  date: 'Date',
  chooseDate: 'Choose a date',
  item: 'Item',
  category: 'Category',
  outcome: 'Outcome',
  uncategorised: 'Uncategorised',
  waiting: 'Still in the house',
  premium: 'Premium',
  items_one: '{{count, number}} item',
  items_other: '{{count, number}} items',
  /** What `{{nth, ordinal}}` becomes. It always counts hundreds, as in "your 4th hundred". */
  nth_ordinal_one: '{{count, number}}st',
  nth_ordinal_two: '{{count, number}}nd',
  nth_ordinal_few: '{{count, number}}rd',
  nth_ordinal_other: '{{count, number}}th',
  xOfY: '{{x, number}} of {{y, number}}',
  labelled: '{{label}}: {{value}}',
  fewer: 'One fewer',
  more: 'One more',
  storageFull: 'This device’s storage is full. Free some space, then retry.',
  storageRefused:
    'This device’s storage could not be written. If it is full, free some space, then retry.',
  readFailed: 'This could not be loaded',
  discardTitle: 'Discard your changes?',
  discardBody: 'What you changed here has not been saved.',
  discard: 'Discard',
  keepEditing: 'Keep editing',
} as const;

export const tabs = {
  Home: 'Home',
  Items: 'Items',
  Challenges: 'Challenges',
  Insights: 'Insights',
  Settings: 'Settings',
} as const;

export const outcomes = {
  donated: 'Donated',
  sold: 'Sold',
  recycled: 'Recycled',
  trashed: 'Thrown away',
  undecided: 'Undecided',
} as const;

export const problems = {
  wholeNumber: 'Enter a whole number from {{min, number}} to {{max, number}}.',
  tooLong: 'This is {{length, number}} characters long. The limit is {{limit, number}}.',
  required: 'Fill this in to go on.',
  notMoney: 'Enter an amount of money, such as 12 or 3.50.',
  notADay: 'Choose a date.',
  futureDay: 'That date is in the future. Choose today or an earlier day.',
  pastDay: 'That date has passed. Choose today or a later day.',
  endsBeforeStart: 'The end cannot be before the start.',
  duplicateName: 'That name is already in use.',
  reservedName: 'That name is kept for items with no category.',
  semicolon: 'A tag cannot contain a semicolon (;).',
} as const;

export const notices = {
  logged_one: 'Logged',
  logged_other: '{{count, number}} logged',
  addDetails: 'Add details',
  deleted_one: 'Item deleted',
  deleted_other: '{{count, number}} items deleted',
  notSaved: 'Not saved. {{cause}}',
  tapsNotSaved_one: '{{count, number}} tap is not saved or counted yet. {{cause}}',
  tapsNotSaved_other: '{{count, number}} taps are not saved or counted yet. {{cause}}',
  milestone: '{{count, number}} things out the door',
} as const;

export const startup = {
  elsewhereTitle: 'Open in another tab',
  elsewhereBody:
    'The app is open in another tab or window. Close it there and it will carry on here.',
  newerTitle: 'Update the app to open your data',
  newerBody:
    'Your data was saved by a newer version of this app. It has not been changed. Install the latest version to open it.',
  noStorageTitle: 'This window cannot keep your records',
  noStorageBody:
    'It may be a private window, or site data may be blocked. Open this address in an ordinary window of an up-to-date browser, and let it store data.',
  needsHttps: 'Browser storage needs https or a local address.',
  upgradingTitle: 'Updating your records',
  upgradingBody: 'This happens once after an update. A long history takes a little while.',
  notUpgradedTitle: 'Your records could not be updated for this version',
  saveBackup: 'Save a backup',
  savingBackup: 'Making your backup…',
  errorTitle: 'Something went wrong',
  errorBody: 'Everything you saved is still on this device.',
  downloadFailed: 'Part of the app did not download. Check your connection, then try again.',
  tryAgain: 'Try again',
} as const;

export const logging = {
  plusOne: '+1',
  logOne: 'Log one item',
  logOneHint: 'Hold to add details first',
  withDetails: 'Log an item with details',
  announce: '{{count, number}} today',
  announceBout: '{{count, number}} today, {{inARow, number}} in a row',
  details: 'Details',
  detailsSet: 'Details for your next taps: {{value}}',
  nextTaps: 'For your next taps',
  nextTapsHint: 'Applies to every +1 today, and for as long as you keep going.',
  clear: 'Clear',
  tag: 'Tag',
  none: 'None',
  deleteItem: 'Delete {{name}}',
  quantity: '×{{count, number}}',
} as const;
