export const premium = {
  title: 'Upgrade',
  headline: 'Premium, once and for good',
  pitch: 'One purchase, with no subscription. Logging and challenges stay free.',
  owned: 'Premium is yours',
  ownedBody: 'Everything below is unlocked. Thank you.',
  included: 'What you get',
  price: '{{price}}, one time',
  askingPrice: 'Asking the store for the price…',
  buy: 'Buy premium',
  restore: 'Restore purchases',
  giveBack: 'Go back to the free version',
  unlocked: 'Premium unlocked',
  freeHere: 'There is no store here, so nothing is charged.',
  see: 'See premium',
  offer: '{{title}}, with premium. {{body}}',
  features: {
    journal: {
      title: 'Journal',
      body: 'Write about letting go, with your mood and the day’s items beside your words.',
    },
    photos: {
      title: 'Before and after photos',
      body: 'Keep a picture of the shelf as it was, and as it is now.',
    },
    decide: {
      title: 'Decision Helper',
      body: 'Four quick questions for the things you can’t decide on.',
    },
    tags: {
      title: 'Unlimited tags',
      body: 'Go beyond five tags and sort things your own way.',
    },
    charts: {
      title: 'Charts and calendar',
      body: 'See your items by week, by category and day by day.',
    },
    export: {
      title: 'CSV export',
      body: 'Take every item to a spreadsheet.',
    },
  },
  answers: {
    awaitingApproval: 'Waiting for approval or payment. Premium will unlock as soon as it arrives.',
    missingProduct: 'The store is not offering premium right now. Please try again later.',
    restricted: 'Purchases are turned off on this device or store account. Check its settings.',
    unreachable: 'The store could not be reached. Check your connection and try again.',
    refused: 'The purchase did not go through. Nothing has changed.',
    notOwned: 'No purchase was found for this store account.',
    notOwnedHere:
      'No earlier purchase was found here. If this app’s storage was cleared, just buy again: it is free.',
  },
} as const;
