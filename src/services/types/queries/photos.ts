export type PhotoQueries = object;
