export type RunQueries = object;
