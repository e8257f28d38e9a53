import { StackActions } from '@react-navigation/native';
import { useState } from 'react';
import type { Leaning } from '@/domain/decide';
import { type Routes, useStackNavigation } from '../../routes';
import { withoutAsking } from '../../shared/hooks/useLeaveGuard';

export interface Decision {
  choice: Leaning;
  name: string;
  /** A kept item was left on the count, so edits in its form still matter. */
  stillCounted: boolean;
}

/** Where a decision leads, and the stored item whose form opened the helper, if one did. */
export function useWayOut() {
  const navigation = useStackNavigation();
  // Only the screen directly beneath counts: a form further down is another item's.
  const [below] = useState(() => navigation.getState().routes.slice(0, -1));
  const form = below.at(-1)?.name === 'ItemEdit' ? below.at(-1) : undefined;

  const leaveWith = ({ choice, name, stillCounted }: Decision) => {
    if (choice === 'letGo') {
      return navigation.dispatch(
        form
          ? StackActions.popTo('ItemEdit', { name }, { merge: true })
          : StackActions.replace('ItemEdit', { name }),
      );
    }
    // Keep ends the job, so the form closes too.
    if (form) navigation.pop();
    const fromKept = below.at(form ? -2 : -1)?.name === 'Kept';
    const action = fromKept ? StackActions.popTo('Kept') : StackActions.replace('Kept');
    navigation.dispatch(stillCounted ? action : withoutAsking(action));
  };

  const id = (form?.params as Routes['ItemEdit'])?.id;
  return { itemId: id === undefined ? undefined : String(id), leaveWith };
}
