import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('src', import.meta.url)) } },
  test: {
    include: ['tests/{unit,integration,hermes}/**/*.test.ts'],
    setupFiles: ['tests/support/vitestSetup.ts'],
    // Separate processes, so that a test can change its time zone.
    pool: 'forks',
    testTimeout: 120_000,
  },
});
