import { Screen } from '../shared/Screen';

export const UpgradeScreen = () => <Screen title="Upgrade">{null}</Screen>;
