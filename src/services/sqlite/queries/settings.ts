import { DEFAULT_SETTINGS } from '@/domain/settings';
import type { SettingQueries } from '../../types/store';
import type { Sql } from '../sql';

export const settingQueries = (sql: Sql): SettingQueries => ({
  async read() {
    const rows = await sql.query<{ key: string; value: string }>('SELECT key, value FROM settings');
    const stored = Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)]));
    return { ...DEFAULT_SETTINGS, ...stored };
  },

  async save(changes) {
    await sql.query(
      `INSERT OR REPLACE INTO settings SELECT value ->> 0, value -> 1 FROM json_each(?)`,
      [JSON.stringify(Object.entries(changes))],
    );
  },
});
