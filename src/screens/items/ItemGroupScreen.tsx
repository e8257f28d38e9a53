import { Screen } from '../shared/Screen';

export const ItemGroupScreen = () => <Screen title="ItemGroup">{null}</Screen>;
