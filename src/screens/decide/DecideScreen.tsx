import { Screen } from '../shared/Screen';

export const DecideScreen = () => <Screen title="Decide">{null}</Screen>;
