import type { InsightQueries } from '../../types/queries/insights';
import type { Sql } from '../sql';

export const insightQueries = (_sql: Sql): InsightQueries => ({});
