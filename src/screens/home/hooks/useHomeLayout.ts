import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColumn } from '@/components/layout/useColumn';
import { useTextScale } from '@/theme';

/** The header, counts, gaps, the ring's caption, the toast and the tab bar. */
const FRAME_HEIGHT = 326;
const CHIPS_HEIGHT = 56;
const RING = { min: 144, max: 224 };
/** The width that the chips need beside the ring. */
const CHIPS_WIDTH = 140;
/** The least that the cards which take the sheet's place can do with. */
const SLOT_HEIGHT = 152;

export interface HomeLayout {
  order: 'heroLast' | 'heroSecond' | 'heroFirst';
  ringSize: number;
  chipsBeside: boolean;
  sheetColumns: number;
  /** Set while the sheet is above the +1, which must not move whatever takes the sheet's place. */
  slotHeight?: number;
}

const ringWithin = (room: number) => Math.floor(Math.min(RING.max, Math.max(RING.min, room)));

/**
 * Keeps what a tap changes in view and clear of the toast. A short screen has the chips beside the
 * ring and the sheet under it. With large text, or shorter still, the hero goes to the top.
 */
export function useHomeLayout(): HomeLayout {
  const { height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const width = useColumn().innerWidth;
  const scale = useTextScale();
  if (scale > 1.15) {
    const ringSize = ringWithin(height * 0.28);
    return { order: 'heroFirst', ringSize, chipsBeside: false, sheetColumns: 20 };
  }
  const room = height - top - bottom - FRAME_HEIGHT;
  const slotHeight = Math.max(SLOT_HEIGHT, Math.ceil(34 + 36 * scale + (width - 26) / 4));
  const spare = room - slotHeight;
  if (spare - CHIPS_HEIGHT >= RING.min) {
    const ringSize = ringWithin(spare - CHIPS_HEIGHT);
    return { order: 'heroLast', ringSize, chipsBeside: false, sheetColumns: 20, slotHeight };
  }
  return {
    order: room >= RING.min ? 'heroSecond' : 'heroFirst',
    ringSize: ringWithin(Math.min(spare, width - CHIPS_WIDTH)),
    chipsBeside: true,
    sheetColumns: spare >= RING.min - 24 ? 20 : 25,
  };
}
