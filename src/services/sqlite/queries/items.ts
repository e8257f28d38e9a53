import type { ItemQueries } from '../../types/queries/items';
import type { Sql } from '../sql';

export const itemQueries = (_sql: Sql): ItemQueries => ({});
