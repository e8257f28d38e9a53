import { defineConfig } from 'vitest/config';
import base from './vitest.config.mjs';

/** Tests of what ships. They need the bundles to have been built. */
export default defineConfig({
  ...base,
  test: { ...base.test, include: ['tests/bundle/**/*.test.ts'] },
});
