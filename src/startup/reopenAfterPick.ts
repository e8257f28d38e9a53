import { StackActions } from '@react-navigation/native';
import type { Journal } from '@/application/journal/journal';
import type { Photos } from '@/application/photos/photos';
import type { NavigationRef } from '@/screens/routes';

/** Android can end the app behind its photo picker. This goes back to where the user was. */
export async function reopenAfterPick(photos: Photos, journal: Journal, navigation: NavigationRef) {
  const recovered = await photos.takePendingPick();
  if (!recovered) return;
  const { origin, names } = recovered;
  if ('slot' in origin) {
    const edits = { ...origin.edits, ...(names[0] && { [origin.slot]: names[0] }) };
    return navigation.dispatch(StackActions.push('ItemEdit', { id: origin.itemId, edits }));
  }
  const { entryId, ...opening } = origin;
  const editor = await journal.open(entryId, opening);
  if (names.length > 0) await editor?.addPhotos(names);
  navigation.dispatch(StackActions.push('JournalEntry', { id: entryId, ...opening }));
}
