// What each import added, so that it can be taken back. It stays on the device. `import_batches`
// has a row for each transaction. `import_counted` has the rows that went into a starting count,
// which leave no item to show that they are here.
export const imports = `
CREATE TABLE imports (
  id INTEGER PRIMARY KEY,
  fileName TEXT NOT NULL,
  importedAt INTEGER NOT NULL,
  things INTEGER NOT NULL DEFAULT 0,
  state TEXT NOT NULL
);
CREATE TABLE import_batches (
  seq INTEGER PRIMARY KEY,
  importId INTEGER NOT NULL,
  kind TEXT NOT NULL,
  things INTEGER NOT NULL,
  stamps TEXT NOT NULL
);
CREATE INDEX import_batches_by_import ON import_batches (importId);
CREATE TABLE import_counted (entryId TEXT PRIMARY KEY, importId INTEGER NOT NULL) WITHOUT ROWID;
`;
