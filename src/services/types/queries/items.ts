export type ItemQueries = object;
