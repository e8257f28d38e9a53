import { Screen } from '../shared/Screen';

export const GoalScreen = () => <Screen title="Goal">{null}</Screen>;
