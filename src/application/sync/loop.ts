export type SyncLoop = object;
