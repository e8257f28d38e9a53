import type { Sql } from '../sqlite/sql';
import { openExpoSql } from './expoSql';

/** `onOpenElsewhere` is for the browser, where another tab can hold the database. */
export const connect: (onOpenElsewhere: () => void) => Promise<Sql> = openExpoSql;
