import { StackActions } from '@react-navigation/native';
import { useState } from 'react';
import type { Leaning } from '@/domain/decide';
import { useStackNavigation } from '../../routes';
import { withoutAsking } from '../../shared/hooks/useLeaveGuard';

export interface Decision {
  choice: Leaning;
  name: string;
  /** The form may hold edits that Keep has not saved, so it asks before it closes. */
  leavesEdits: boolean;
}

/** Goes where a decision leads. */
export function useWayOut(itemId: string | undefined) {
  const navigation = useStackNavigation();
  // Only the screen directly beneath counts: a form further down is another item's.
  const [below] = useState(() => navigation.getState().routes.slice(0, -1));
  const form = below.at(-1)?.name === 'ItemEdit' ? below.at(-1) : undefined;

  return ({ choice, name, leavesEdits }: Decision) => {
    if (choice === 'letGo') {
      return navigation.dispatch(
        form
          ? StackActions.popTo('ItemEdit', { name }, { merge: true })
          : StackActions.replace('ItemEdit', { id: itemId, name }),
      );
    }
    // Keep ends the job, so the form closes too.
    if (form) navigation.pop();
    const fromKept = below.at(form ? -2 : -1)?.name === 'Kept';
    const action = fromKept ? StackActions.popTo('Kept') : StackActions.replace('Kept');
    navigation.dispatch(leavesEdits ? action : withoutAsking(action));
  };
}
