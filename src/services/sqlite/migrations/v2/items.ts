import { deletions } from './deletions';

// `loggedAt` orders Home's Latest. It is `createdAt`, corrected for a clock that has gone back.
export const items = `
DROP INDEX items_by_logging;
ALTER TABLE items ADD COLUMN loggedAt INTEGER NOT NULL DEFAULT 0;
UPDATE items SET loggedAt = createdAt;
CREATE INDEX items_by_logging ON items (loggedAt) WHERE deleted = 0;
${deletions}`;
