import { Screen } from '../shared/Screen';

export const CatalogScreen = () => <Screen title="Catalog">{null}</Screen>;
