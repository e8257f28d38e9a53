import { connect } from '@/services/device/connect';
import { device } from '@/services/device/device';
import { keepForOffline, reloadPastCache } from '@/services/device/serviceWorker.web';
import type { Setup } from './launch';

if (!__DEV__) keepForOffline();

/** Neither SQLite's worker nor the bundler's loader recovers from a failure, so only a reload does. */
export const deviceSetup: Setup = { device, connect, restart: reloadPastCache };
