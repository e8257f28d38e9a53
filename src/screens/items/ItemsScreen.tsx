import { Screen } from '../shared/Screen';

export const ItemsScreen = () => <Screen title="Items">{null}</Screen>;
