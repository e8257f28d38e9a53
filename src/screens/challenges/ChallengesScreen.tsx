import { Screen } from '../shared/Screen';

export const ChallengesScreen = () => <Screen title="Challenges">{null}</Screen>;
