import { Screen } from '../shared/Screen';

export const AttackScreen = () => <Screen title="Attack">{null}</Screen>;
