export const imports = `
DROP TABLE import_counted;
ALTER TABLE import_batches RENAME stamps TO log;
UPDATE import_batches
SET log = json_object('added', json((SELECT json_group_array(value ->> 0) FROM json_each(log))));
`;
