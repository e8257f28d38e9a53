import { useState } from 'react';
import { hasRoomForTag, type LabelKind } from '@/domain/labelForm';
import { useCatalog, useIsPremium } from '../hooks/useLiveState';
import { usePremiumGate } from '../premium/usePremiumGate';
import { LabelDialog } from './LabelDialog';

/** Makes a category or tag in place. Render `dialog`; `start` leads to Upgrade at the tag limit. */
export function useNewLabel(kind: LabelKind, onSaved?: (id: string) => void) {
  const gate = usePremiumGate();
  const locked = !hasRoomForTag(useCatalog(), useIsPremium()) && kind === 'tag';
  const [open, setOpen] = useState(false);
  return {
    locked,
    start: () => (locked ? gate('tags', () => setOpen(true)) : setOpen(true)),
    dialog: open && <LabelDialog kind={kind} onSaved={onSaved} onClose={() => setOpen(false)} />,
  };
}
