import { Screen } from '../shared/Screen';

export const RunSummaryScreen = () => <Screen title="RunSummary">{null}</Screen>;
