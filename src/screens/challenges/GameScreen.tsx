import { Screen } from '../shared/Screen';

export const GameScreen = () => <Screen title="Game">{null}</Screen>;
