/** A table of records that sync. `unsent` marks a row that the sync store has not confirmed. */
export const trackedTable = (name: string, columns: string) => `
CREATE TABLE ${name} (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  updatedAt INTEGER NOT NULL,
  deleted INTEGER NOT NULL,
  unsent INTEGER NOT NULL,
  ${columns}
);
CREATE INDEX ${name}_unsent ON ${name} (unsent) WHERE unsent = 1;
`;
