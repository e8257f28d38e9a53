import type { SyncQueries } from '../../types/queries/sync';
import type { Sql } from '../sql';

export const syncQueries = (_sql: Sql): SyncQueries => ({});
