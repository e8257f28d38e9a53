import { buildCatalog } from '@/domain/catalog';
import type { Problem } from '@/domain/forms';
import { checkLabel, hasRoomForTag, type LabelDraft, type LabelKind } from '@/domain/labelForm';
import { common } from '@/i18n/en/common';
import type { Tables } from '@/services/types/store';
import type { App } from '../app';
import { abandonAttacksOn } from '../challenges/commands';
import { reviseRecords } from '../records';

export type LabelResult =
  | { status: 'saved'; id: string }
  | { status: 'refused'; problem: Problem | undefined }
  | { status: 'tagLimit' };

/** Read inside the transaction, so that two saves at once cannot both pass a check. */
const readCatalog = async ({ records }: Tables) =>
  buildCatalog(await records.live('category'), await records.live('tag'));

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
    const sortOrder = (catalog.categories.at(-1)?.sortOrder ?? -1) + 1;
    if (kind === 'tag') await tables.records.put('tag', [record]);
    else await tables.records.put('category', [{ ...record, sortOrder }]);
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
