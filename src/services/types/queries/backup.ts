export type BackupQueries = object;
