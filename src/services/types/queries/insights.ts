export type InsightQueries = object;
