import { deletions } from './deletions';
import { imports } from './imports';
import { items } from './items';
import { runs } from './runs';
import { settings } from './settings';

export const v3 = [
  deletions,
  imports,
  items,
  runs,
  settings,
  'ALTER TABLE journal_steps RENAME TO journal_edits; ALTER TABLE journal_edits RENAME step TO editCount;',
].join('\n');
