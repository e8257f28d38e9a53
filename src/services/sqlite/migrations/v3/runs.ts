// The dropped columns wait in `extra` for `upgradeStoredRecords`, in the same transaction.
export const runs = `
UPDATE runs SET extra = json_set(coalesce(extra, '{}'), '$.state', state, '$.result', result,
  '$.failureSeen', failureSeen, '$.unofficial', json(iif(unofficial, 'true', 'false')));
DROP INDEX runs_by_result;
DROP INDEX runs_by_closing;
DROP INDEX runs_duplicates;
ALTER TABLE runs DROP COLUMN state;
ALTER TABLE runs DROP COLUMN result;
ALTER TABLE runs DROP COLUMN failureSeen;
ALTER TABLE runs DROP COLUMN unofficial;
ALTER TABLE runs ADD COLUMN resumes TEXT NOT NULL DEFAULT '[]';
ALTER TABLE runs ADD COLUMN closedDay TEXT;
ALTER TABLE runs ADD COLUMN duplicate INTEGER NOT NULL DEFAULT 0;
CREATE INDEX runs_by_closing ON runs (closedDay) WHERE deleted = 0;
CREATE INDEX runs_duplicates ON runs (startedAt) WHERE deleted = 0 AND type = 'sprint' AND duplicate = 1;
`;
