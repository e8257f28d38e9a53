import type { BackupQueries } from '../../types/queries/backup';
import type { Sql } from '../sql';

export const backupQueries = (_sql: Sql): BackupQueries => ({});
