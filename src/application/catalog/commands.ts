import type { Catalog } from '@/domain/catalog';
import type { Problem } from '@/domain/forms';
import { checkLabel, hasRoomForTag, type LabelDraft, type LabelKind } from '@/domain/labelForm';
import type { Tag } from '@/domain/records';
import { common } from '@/i18n/en/common';
import type { Tables } from '@/services/types/store';
import type { App } from '../app';
import { abandonAttacksOn } from '../challenges/commands';
import { reviseRecords } from '../records';
import { readCatalog } from './readCatalog';

export type LabelResult =
  | { status: 'saved'; id: string }
  | { status: 'refused'; problem: Problem | undefined }
  | { status: 'tagLimit' };

/** Stores new labels. Categories go after those in the catalog. */
export function putLabels({ records }: Tables, catalog: Catalog, kind: LabelKind, labels: Tag[]) {
  if (kind === 'tag') return records.put('tag', labels);
  const next = (catalog.categories.at(-1)?.sortOrder ?? -1) + 1;
  const categories = labels.map((label, at) => ({ ...label, sortOrder: next + at }));
  return records.put('category', categories);
}

/** It is checked inside the transaction, so that two saves at once cannot both pass. */
export const createLabel = (app: App, kind: LabelKind, draft: LabelDraft) =>
  app.write(async (tables): Promise<LabelResult> => {
    const catalog = await readCatalog(tables);
    const { entitlement } = await tables.settings.read();
    if (kind === 'tag' && !hasRoomForTag(catalog, entitlement.premium)) {
      return { status: 'tagLimit' };
    }
    const checked = checkLabel(catalog, kind, draft, common.uncategorised);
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
export const editLabel = (app: App, kind: LabelKind, { id, ids }: LabelIds, draft: LabelDraft) =>
  app.write(async (tables): Promise<LabelResult> => {
    const checked = checkLabel(await readCatalog(tables), kind, draft, common.uncategorised, ids);
    if (!checked.ok) return { status: 'refused', problem: checked.problems.name };
    await reviseRecords(tables, kind, ids, () => checked.value, app.clock.now());
    return { status: 'saved', id };
  });

/** Items are not rewritten: they read as Uncategorised, or as without the tag. */
export const deleteLabel = (app: App, kind: LabelKind, { ids }: LabelIds) =>
  app.write(async (tables) => {
    if (kind === 'category') await abandonAttacksOn(app, tables, ids);
    await reviseRecords(tables, kind, ids, () => ({ deleted: true }), app.clock.now());
  });
