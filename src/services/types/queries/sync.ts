export type SyncQueries = object;
