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
    for (const [key, value] of Object.entries(changes)) {
      await sql.query(
        'INSERT INTO settings VALUES (?, ?) ON CONFLICT (key) DO UPDATE SET value = excluded.value',
        [key, JSON.stringify(value)],
      );
    }
  },
});
