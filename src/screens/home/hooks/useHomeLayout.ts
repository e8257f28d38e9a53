import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  COLUMN,
  gutterFor,
  MIN_TOUCH_SIZE,
  space,
  tabsHeight,
  TWO_COLUMNS,
  useTextScale,
} from '@/theme';

/** A sheet that would be smaller than `alone` has the words beside it instead of above and below. */
const LEAST_SHEET = { alone: 220, beside: 104 };

export type HomeLayout = ReturnType<typeof useHomeLayout>;

/**
 * Sizes that keep all that a tap changes in view and clear of the toast. They follow the window and
 * the text size, never the content, so the +1 cannot move. Only the sheet gives way to a low screen.
 */
export function useHomeLayout() {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const scale = Math.max(1, useTextScale());
  const twoColumns = width >= TWO_COLUMNS.from;
  const gutter = gutterFor(width) + Math.max(insets.left, insets.right);
  const content = Math.min(width, twoColumns ? TWO_COLUMNS.widest : COLUMN) - 2 * gutter;
  const widestHero = twoColumns ? Math.round(content * 0.56) : content;

  const totalsHeight = Math.round(MIN_TOUCH_SIZE * Math.min(scale, 1.2)) + space.lg;
  const toastRoom = scale > 1.3 ? 140 : 60;
  const frame = insets.top + totalsHeight + tabsHeight(insets.bottom);
  const room = height - frame - (twoColumns ? space.lg : toastRoom);

  const [ringSize, padding] =
    twoColumns && room > 800 ? [220, 20] : widestHero > 300 ? [164, 16] : [148, 12];
  const lineHeight = Math.round(MIN_TOUCH_SIZE * Math.min(scale, 1.5));
  const overRing = room - ringSize - space.sm - padding;
  const widest = widestHero - 2 * padding;
  const alone = Math.min(widest, overRing - 2 * lineHeight);
  const wordsBeside = alone < LEAST_SHEET.alone;
  const beside = Math.max(LEAST_SHEET.beside, Math.min(widest * 0.55, overRing - padding));
  const sheetSize = Math.floor(wordsBeside ? beside : alone);
  const sheetEnd = sheetSize + (wordsBeside ? padding : lineHeight);

  return {
    twoColumns,
    margin: (width - content) / 2,
    heroWidth: twoColumns && !wordsBeside ? Math.max(340, sheetSize + 2 * padding) : widestHero,
    totalsHeight,
    toastRoom,
    ringSize,
    padding,
    /** Of the line over the sheet, and of the sentence under it. */
    lineHeight,
    sheetSize,
    wordsBeside,
    hasShelf: twoColumns && overRing - 2 * lineHeight - sheetSize > content / 5,
    /** Beside the sheet there is room for the sentence, but not for the sheet's name too. */
    cramped: wordsBeside && sheetSize < 140 * scale,
    /** From the hero's top to the sentence, whose place a celebration takes. */
    sentenceTop: sheetEnd - (wordsBeside ? MIN_TOUCH_SIZE : 0),
    /** An earlier toast lies over the sheet's last rows, clear of the counts and the +1. */
    toastsTop: twoColumns ? 0 : totalsHeight + sheetEnd - toastRoom,
  };
}
