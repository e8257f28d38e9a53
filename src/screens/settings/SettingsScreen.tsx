import { Screen } from '../shared/Screen';

export const SettingsScreen = () => <Screen title="Settings">{null}</Screen>;
