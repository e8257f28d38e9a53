export type ChallengeTools = object;
