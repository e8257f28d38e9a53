// The last backup is taken to hold the items stored before the first one that was made after it.
export const settings = `
DELETE FROM settings WHERE key = 'missMentioned';
UPDATE settings SET value = json_object('at', value ->> 'at', 'lastDeletion', 0, 'lastItem', coalesce(
  (SELECT min(seq) - 1 FROM items WHERE createdAt > settings.value ->> 'at'),
  (SELECT max(seq) FROM items), 0))
WHERE key = 'lastBackup' AND value <> 'null';
UPDATE settings SET value = json_insert(value, '$.tagId', NULL, '$.usedAt', 0)
WHERE key = 'tapPresets' AND value <> 'null';
`;
