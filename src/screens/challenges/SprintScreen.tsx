import { Screen } from '../shared/Screen';

export const SprintScreen = () => <Screen title="Sprint">{null}</Screen>;
