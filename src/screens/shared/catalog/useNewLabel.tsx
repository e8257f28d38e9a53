import { useState } from 'react';
import { hasRoomForTag, type LabelKind } from '@/domain/labelForm';
import { useCatalog, useIsPremium } from '../hooks/useBoard';
import { usePremiumGate } from '../premium/usePremiumGate';
import { LabelSheet } from './LabelSheet';

/** Makes a category or tag in place. Render `sheet`; `start` leads to Upgrade at the tag limit. */
export function useNewLabel(kind: LabelKind, onSaved?: (id: string) => void) {
  const gate = usePremiumGate();
  const locked = !hasRoomForTag(useCatalog(), useIsPremium()) && kind === 'tag';
  const [open, setOpen] = useState(false);
  return {
    locked,
    start: () => (locked ? gate('tags', () => setOpen(true)) : setOpen(true)),
    sheet: open && <LabelSheet kind={kind} onSaved={onSaved} onClose={() => setOpen(false)} />,
  };
}
