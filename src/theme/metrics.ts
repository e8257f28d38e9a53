import { Platform } from 'react-native';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 40 } as const;

export const radius = { button: 12, row: 14, tile: 16, hero: 22, bar: 28, round: 999 } as const;

/** The smallest side of anything that can be tapped. */
export const MIN_TOUCH_SIZE = 44;

/** Content sits in a centred column no wider than this. */
export const COLUMN = 640;

/** A window this wide has room for two columns, which together are no wider than `widest`. */
export const TWO_COLUMNS = { from: 700, widest: 1040 } as const;

export const gutterFor = (windowWidth: number) => (windowWidth < 360 ? space.md : space.xl);

/** The tab bar's, with the home bar's room under it. */
export const tabsHeight = (bottomInset: number) => 58 + Math.max(bottomInset, 6);

/** For a box of fixed size: tells a browser that a change inside it moves nothing outside. */
export const SELF_CONTAINED: object = Platform.select({ web: { contain: 'strict' }, default: {} });

/** Tells a browser to keep a screen's layout, but not to paint it or let the Tab key into it. */
export const OUT_OF_VIEW: object = Platform.select({
  web: { contentVisibility: 'hidden' },
  default: {},
});
