import { trackedTable } from '../v1/tracked';

const TABLES = 'categories tags runs goals keeps journal items starting_counts'.split(' ');

// `extra` is a JSON object of the fields that have no column, or null when there are none.
export const records = `
${trackedTable('starting_counts', 'count INTEGER NOT NULL, day TEXT NOT NULL')}
${TABLES.map((table) => `ALTER TABLE ${table} ADD COLUMN extra TEXT;`).join('\n')}
`;
