import type { App } from '@/application/app';
import type { ChallengeTools } from '@/application/challenges/tools';

export const startChallenges = (_app: App): ChallengeTools => ({});
