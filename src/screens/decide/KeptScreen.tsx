import { Screen } from '../shared/Screen';

export const KeptScreen = () => <Screen title="Kept">{null}</Screen>;
