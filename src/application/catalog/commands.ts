import { categoryOf } from '@/domain/catalog';
import type { Problem } from '@/domain/forms';
import { hasRoomForTag, type LabelDraft, type LabelKind, labelsOf } from '@/domain/labelForm';
import { checkLabel } from '@/domain/labelRules';
import { UNCATEGORISED_NAMES } from '@/i18n/categories';
import type { App } from '../app';
import { closeOpenRun, readStatuses } from '../challenges/openRuns';
import { reviseRecords } from '../records';
import { readCatalog } from '../liveState/readCatalog';
import { putLabels } from './putLabels';

export type LabelResult =
  | { status: 'saved'; id: string }
  | { status: 'refused'; problem: Problem | undefined }
  | { status: 'tagLimit' };

/** It is checked inside the transaction, so that two saves at once cannot both pass. */
export const createLabel = (app: App, kind: LabelKind, draft: LabelDraft) =>
  app.write(async (tables): Promise<LabelResult> => {
    const catalog = await readCatalog(tables);
    const { entitlement } = await tables.settings.read();
    if (kind === 'tag' && !hasRoomForTag(catalog, entitlement.premium)) {
      return { status: 'tagLimit' };
    }
    const checked = checkLabel(catalog, kind, draft, UNCATEGORISED_NAMES);
    if (!checked.ok) return { status: 'refused', problem: checked.problems.name };

    const record = {
      ...checked.value,
      id: app.newId(),
      updatedAt: app.clock.now(),
      deleted: false,
    };
    await putLabels(tables, catalog, kind, [record]);
    return { status: 'saved', id: record.id };
  });

interface LabelIds {
  id: string;
  ids: readonly string[];
}

/** Renames and colours every record that the label stands for. */
export const editLabel = (app: App, kind: LabelKind, label: LabelIds, draft: LabelDraft) =>
  app.write(async (tables): Promise<LabelResult> => {
    const { id, ids } = label;
    const catalog = await readCatalog(tables);
    const checked = checkLabel(catalog, kind, draft, UNCATEGORISED_NAMES, ids);
    if (!checked.ok) return { status: 'refused', problem: checked.problems.name };
    const { name, color } = checked.value;
    // A starter category's name may be a translation, and is not stored unless it was changed.
    const shown = labelsOf(catalog, kind).find((one) => one.ids.includes(id));
    const naming = kind === 'category' ? { name, renamed: true } : { name };
    const changes = name === shown?.name ? { color } : { ...naming, color };
    await reviseRecords(tables, kind, ids, () => changes, app.clock.now());
    return { status: 'saved', id };
  });

/** Marks a category done today, or takes the mark off. It can be logged into either way. */
export const markCategoryDone = (app: App, categoryId: string, done: boolean) =>
  app.write(async (tables) => {
    const category = categoryOf(await readCatalog(tables), categoryId);
    const doneDay = done ? (category?.doneDay ?? app.today()) : undefined;
    await reviseRecords(
      tables,
      'category',
      category?.ids ?? [],
      () => ({ doneDay }),
      app.clock.now(),
    );
  });

/** Closes any attack on it. Items are not rewritten: they read as Uncategorised, or as without the tag. */
export const deleteLabel = (app: App, kind: LabelKind, label: LabelIds) =>
  app.write(async (tables) => {
    const { ids } = label;
    const attacks = (await readStatuses(app, tables)).filter(({ run }) =>
      ids.includes(run.categoryId ?? ''),
    );
    for (const attack of attacks) await closeOpenRun(app, tables, attack);
    await reviseRecords(tables, kind, ids, () => ({ deleted: true }), app.clock.now());
  });
