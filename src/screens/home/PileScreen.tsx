import { Screen } from '../shared/Screen';

export const PileScreen = () => <Screen title="Pile">{null}</Screen>;
