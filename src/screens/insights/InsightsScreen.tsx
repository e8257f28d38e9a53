import { Screen } from '../shared/Screen';

export const InsightsScreen = () => <Screen title="Insights">{null}</Screen>;
