import { describe, expect, test } from 'vitest';
import { findColumns, ROLES, suggestRoles } from '@/domain/spreadsheet/columns';
import { readOutcome, TICKED, UNTICKED, wordKey } from '@/domain/spreadsheet/words';
import { texts as english } from '@/i18n/en/texts';
import { LANGUAGE_CODES, LANGUAGES } from '@/i18n/spoken';

const FIELDS = ROLES.filter((role) => role !== 'only' && role !== 'none');

describe.each(LANGUAGE_CODES)('import knows the app’s own words in %s', (code) => {
  const load = async () => (await LANGUAGES[code].load?.())?.texts ?? english;

  test('each field, as import and as the item form label it', async () => {
    const { common, items, spreadsheet } = await load();
    const inForm = { ...spreadsheet.roles, ...common, ...items.edit };
    for (const labels of [spreadsheet.roles, inForm]) {
      const headings = FIELDS.map((field) => labels[field]);
      const row = FIELDS.map((field) => (field === 'quantity' ? '2' : 'Jug'));
      const columns = findColumns(headings, [row]);
      expect(suggestRoles(columns)).toEqual([]);
      expect(columns.map(({ role }) => role)).toEqual(FIELDS);
    }
  });

  test('each outcome, kept, yes and no', async () => {
    const { decide, items, outcomes } = await load();
    for (const [outcome, word] of Object.entries({ ...outcomes, leaveOut: items.deleted.kept }))
      expect(readOutcome(word), word).toEqual({ outcome, certain: true });
    expect(wordKey(decide.yes)).toMatch(TICKED);
    expect(wordKey(decide.no)).toMatch(UNTICKED);
  });
});
