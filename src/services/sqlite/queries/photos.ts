import type { PhotoQueries } from '../../types/queries/photos';
import type { Sql } from '../sql';

export const photoQueries = (_sql: Sql): PhotoQueries => ({});
