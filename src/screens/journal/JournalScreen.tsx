import { Screen } from '../shared/Screen';

export const JournalScreen = () => <Screen title="Journal">{null}</Screen>;
