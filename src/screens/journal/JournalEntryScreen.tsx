import { Screen } from '../shared/Screen';

export const JournalEntryScreen = () => <Screen title="JournalEntry">{null}</Screen>;
