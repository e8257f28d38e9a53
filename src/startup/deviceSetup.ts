import { connect } from '@/services/device/connect';
import { device } from '@/services/device/device';
import type { Setup } from './launch';

export const deviceSetup: Setup = { device, connect };
