import type { JournalQueries } from '../../types/queries/journal';
import type { Sql } from '../sql';

export const journalQueries = (_sql: Sql): JournalQueries => ({});
