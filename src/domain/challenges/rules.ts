import { attackRules } from './attack';
import type { RunProgress, ChallengeRules, RunType } from './counts';
import { gameRules } from './game';
import { seasonRules } from './season';
import { sprintRules } from './sprint';

/** In the order in which runs are listed, and in which they claim Home's ring. */
export const RULES = {
  sprint: sprintRules,
  minimalist30: gameRules,
  categoryAttack: attackRules,
  seasonal: seasonRules,
} satisfies { [T in RunType]: ChallengeRules<RunProgress & { type: T }> };

export const RUN_TYPES = Object.keys(RULES) as RunType[];

export type StatusOf<T extends RunType> = ReturnType<(typeof RULES)[T]['status']> & {
  /** A clock that was ahead started it. It holds its slot and collects nothing yet. */
  upcoming?: boolean;
};
export type RunStatus = StatusOf<RunType>;
