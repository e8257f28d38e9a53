import type { App } from '@/application/app';
import { type ChallengeTools, createChallengeTools } from '@/application/challenges/tools';
import { createWakeLock } from '@/services/device/wakeLock';

export const startChallenges = (app: App): ChallengeTools =>
  createChallengeTools(app, createWakeLock('sprint'));
