import { deletions } from './deletions';

export const items = `
DROP INDEX items_by_logging;
CREATE INDEX items_by_storing ON items (seq) WHERE deleted = 0;
${deletions}`;
