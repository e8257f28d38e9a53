import { trackedTable } from './tracked';

export const runs = `
${trackedTable(
  'runs',
  `type TEXT NOT NULL,
  eventId TEXT,
  categoryId TEXT,
  categoryName TEXT,
  target INTEGER,
  startedAt INTEGER NOT NULL,
  startDay TEXT NOT NULL,
  endsAt INTEGER,
  endDay TEXT,
  state TEXT NOT NULL,
  completedDays TEXT NOT NULL,
  tickedAt TEXT NOT NULL,
  unofficial INTEGER NOT NULL,
  failureSeen TEXT,
  closedAt INTEGER,
  result INTEGER`,
)}
CREATE INDEX runs_open ON runs (closedAt, startedAt, id) WHERE deleted = 0 AND closedAt IS NULL;
CREATE INDEX runs_by_start ON runs (startedAt, id) WHERE deleted = 0;
CREATE INDEX runs_by_result ON runs (type, result) WHERE deleted = 0 AND result IS NOT NULL;
`;
