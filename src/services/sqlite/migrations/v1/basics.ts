import { trackedTable } from './tracked';

// The first categories have fixed ids and the oldest stamp, so that two fresh devices share them
// and any rename or delete wins.
export const basics = `
CREATE TABLE settings (key TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID;

${trackedTable('categories', 'name TEXT NOT NULL, color TEXT NOT NULL, sortOrder INTEGER NOT NULL')}
INSERT INTO categories (id, name, color, sortOrder, updatedAt, deleted, unsent) VALUES
  ('category-clothes', 'Clothes', '#4877BC', 0, 0, 0, 0),
  ('category-kitchen', 'Kitchen', '#C0583A', 1, 0, 0, 0),
  ('category-books', 'Books', '#35855A', 2, 0, 0, 0),
  ('category-kids', 'Kids', '#AE5CA3', 3, 0, 0, 0),
  ('category-paperwork', 'Paperwork', '#1B8490', 4, 0, 0, 0),
  ('category-storage', 'Storage', '#74802C', 5, 0, 0, 0);

${trackedTable('tags', 'name TEXT NOT NULL, color TEXT NOT NULL')}
${trackedTable('goals', 'target INTEGER NOT NULL, startDay TEXT NOT NULL, endDay TEXT NOT NULL')}
${trackedTable('keeps', 'label TEXT NOT NULL, answers TEXT NOT NULL, decidedAt INTEGER NOT NULL')}
`;
