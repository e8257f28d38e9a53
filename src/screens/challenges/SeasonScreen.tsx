import { Screen } from '../shared/Screen';

export const SeasonScreen = () => <Screen title="Season">{null}</Screen>;
