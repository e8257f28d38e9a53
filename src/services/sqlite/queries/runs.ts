import type { RunQueries } from '../../types/queries/runs';
import type { Sql } from '../sql';

export const runQueries = (_sql: Sql): RunQueries => ({});
