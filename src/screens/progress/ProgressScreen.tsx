import { Screen } from '../shared/Screen';

export const ProgressScreen = () => <Screen title="Progress">{null}</Screen>;
