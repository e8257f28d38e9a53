export const ChallengeWatcher = () => null;
