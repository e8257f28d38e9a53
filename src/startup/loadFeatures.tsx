import type { ScreenSource } from '@/navigation/types';
import { screens, startFeatures } from './features';

export const loadFeatures = async () => startFeatures;

export const screenSource: ScreenSource = { get: (name) => screens[name]() };
