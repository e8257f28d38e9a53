import { trackedTable } from './tracked';

export const journal = `
${trackedTable(
  'journal',
  `day TEXT NOT NULL,
  mood INTEGER,
  createdAt INTEGER NOT NULL,
  textSeen TEXT NOT NULL,
  otherVersionOf TEXT,
  search TEXT NOT NULL,
  text TEXT NOT NULL`,
)}
CREATE INDEX journal_by_date ON journal (day, createdAt) WHERE deleted = 0;
CREATE INDEX journal_by_mood ON journal (mood, day, createdAt) WHERE deleted = 0;
CREATE INDEX journal_trend ON journal (day, createdAt)
  WHERE deleted = 0 AND mood IS NOT NULL AND otherVersionOf IS NULL;
`;
