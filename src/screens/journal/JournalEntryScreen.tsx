import type { StaticScreenProps } from '@react-navigation/native';
import { OpenEntry } from './components/OpenEntry';
import type { EntryParams } from './hooks/useEntryEditor';
import { useTwoPanes } from './hooks/useTwoPanes';
import { JournalScreen } from './JournalScreen';

export function JournalEntryScreen({ route }: StaticScreenProps<EntryParams | undefined>) {
  return useTwoPanes() ? (
    <JournalScreen startsNew route={route} />
  ) : (
    <OpenEntry params={route.params} />
  );
}
