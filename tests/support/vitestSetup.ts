import fc from 'fast-check';
import { beforeEach } from 'vitest';

fc.configureGlobal({ seed: 2027, numRuns: 100 });

// A test may travel by setting another zone.
process.env.TZ = 'Europe/London';
beforeEach(() => {
  process.env.TZ = 'Europe/London';
});
