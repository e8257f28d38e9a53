const addNew = `
  INSERT INTO run_totals SELECT new.challengeRunId, new.quantity
  WHERE new.deleted = 0 AND new.challengeRunId IS NOT NULL
  ON CONFLICT (runId) DO UPDATE SET total = total + excluded.total;`;

// `run_totals` holds the quantity linked to each sprint, so that a count follows its items and the
// best is found without adding up the history.
export const runs = `
CREATE TABLE run_totals (runId TEXT PRIMARY KEY, total INTEGER NOT NULL) WITHOUT ROWID;
CREATE INDEX run_totals_by_size ON run_totals (total);
INSERT INTO run_totals SELECT challengeRunId, sum(quantity) FROM items
WHERE deleted = 0 AND challengeRunId IS NOT NULL GROUP BY challengeRunId;
CREATE TRIGGER run_totals_insert AFTER INSERT ON items WHEN new.challengeRunId IS NOT NULL
BEGIN ${addNew} END;
CREATE TRIGGER run_totals_update AFTER UPDATE OF quantity, challengeRunId, deleted ON items
WHEN coalesce(new.challengeRunId, old.challengeRunId) IS NOT NULL BEGIN
  ${addNew}
  UPDATE run_totals SET total = total - old.quantity
  WHERE runId = old.challengeRunId AND old.deleted = 0;
END;

CREATE INDEX runs_by_type ON runs (type, startedAt, id) WHERE deleted = 0;
CREATE INDEX runs_by_closing ON runs (closedAt) WHERE deleted = 0 AND closedAt IS NOT NULL;
CREATE INDEX runs_duplicates ON runs (startedAt)
WHERE deleted = 0 AND type = 'sprint' AND closedAt IS NOT NULL AND result IS NULL;
`;
