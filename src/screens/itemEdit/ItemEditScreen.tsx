import { Screen } from '../shared/Screen';

export const ItemEditScreen = () => <Screen title="ItemEdit">{null}</Screen>;
