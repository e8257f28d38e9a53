import type { ScreenSource } from '@/navigation/types';
import { rescueBackup, screens, startFeatures } from './features';

export const loadFeatures = async () => ({ startFeatures, rescueBackup });

export const screenSource: ScreenSource = { get: (name) => screens[name]() };
