import { Screen } from '../shared/Screen';

export const AboutScreen = () => <Screen title="About">{null}</Screen>;
