export type JournalQueries = object;
