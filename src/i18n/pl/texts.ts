export const texts = {
  settings: { language: 'Język' },
  common: {
    items_one: '{{count, number}} rzecz',
    items_few: '{{count, number}} rzeczy',
    items_many: '{{count, number}} rzeczy',
    items_other: '{{count, number}} rzeczy',
  },
  journalExport: {
    entries_one: '{{count, number}} wpis',
    entries_few: '{{count, number}} wpisy',
    entries_many: '{{count, number}} wpisów',
    entries_other: '{{count, number}} wpisu',
  },
  insights: {
    gone_one: 'rzecz opuściła Twój dom',
    gone_few: 'rzeczy opuściły Twój dom',
    gone_many: 'rzeczy opuściło Twój dom',
    gone_other: 'rzeczy opuściło Twój dom',
  },
};
