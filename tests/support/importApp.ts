import { createImporter } from '@/application/spreadsheet/importer';
import { categoryOf, tagsOf } from '@/domain/catalog';
import { includedRows } from '@/domain/spreadsheet/plan';
import { loadTranslations } from '@/i18n';
import { refusalText } from '@/i18n/spreadsheetPhrases';
import { selectRecords } from '@/services/sqlite/queries/records';
import { openTestApp } from './testApp';
import { sourceOf } from './transferApp';

loadTranslations();

/** Adds the importer to a test app. A file is text, bytes or a byte source. */
export function withImporter(app, locale = 'en-GB') {
  let next = null;
  const importer = createImporter(app, { pick: async () => next }, () => locale);
  const status = () => importer.task.status.getState();
  const past = () => app.store.read(({ imports }) => imports.list());

  async function preview(file, answers = undefined, name = 'things.csv') {
    const source = file.read ? file : sourceOf(Buffer.from(file));
    next = { ...source, name, close() {} };
    await importer.choose();
    if (answers) await importer.answer(answers);
    return importer.preview.getState()?.plan;
  }

  return Object.assign(app, {
    importer,
    past,
    preview,
    importStatus: status,
    async refusal(file) {
      await preview(file);
      return status().phase === 'failed' ? refusalText(status().error) : null;
    },
    async import(file, answers = undefined, name = undefined) {
      const plan = await preview(file, answers, name);
      if (!plan) throw status().error;
      await importer.confirm();
      return plan;
    },
    takeBack: async () => importer.takeBack((await past())[0]),
    total: () => app.liveState.getState().tally.total,
    /** The items as a user sees them, oldest first. */
    async shown() {
      const { catalog } = app.liveState.getState();
      const items = await selectRecords(
        app.sql,
        'item',
        'WHERE deleted = 0 ORDER BY day, removedAt, seq',
      );
      return items.map(({ day, name, quantity, categoryId, outcome, tagIds, note }) => ({
        ...{ day, name, quantity, outcome, note },
        category: categoryOf(catalog, categoryId)?.name ?? null,
        tags: tagsOf(catalog, tagIds).map((tag) => tag.name),
      }));
    },
  });
}

export const openImportApp = async (options = {}) => withImporter(await openTestApp(options));

/** Why rows are left out, by their numbers. */
export const reasonsOf = ({ rows }) =>
  Object.fromEntries(
    rows.filter((row) => !row.included).map(({ number, remark }) => [number, remark]),
  );

export const thingsOf = ({ rows }) => includedRows(rows).map(({ thing }) => thing);

export const questionOf = ({ questions }, topic) => questions.find((one) => one.topic === topic);

/** What the preview wants the user to look at. */
export const askedBy = ({ questions, doubtfulColumns }) => [
  ...new Set(questions.filter(({ answer }) => answer === undefined).map(({ topic }) => topic)),
  ...doubtfulColumns.map(({ key }) => key),
];
