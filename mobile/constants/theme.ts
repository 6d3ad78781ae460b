import { StyleSheet, type TextStyle } from 'react-native';
import { palette } from './colors';

export const space = { hair: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, huge: 40, giant: 48 } as const;

export const radius = { small: 6, control: 10, card: 14, sheet: 22, round: 999 } as const;

export const size = {
  border: 1,
  /** The smallest side of anything that can be tapped. */
  touch: 44,
  control: 50,
  chip: 36,
  tabBar: 64,
  dot: 6,
  badge: 18,
  iconTiny: 12,
  iconSmall: 16,
  icon: 20,
  iconLarge: 28,
  bubbleSmall: 28,
  bubble: 34,
  bubbleLarge: 64,
  score: 40,
  ring: 72,
  bar: 4,
  meter: 8,
  row: 64,
  swipeAction: 104,
  tableRow: 52,
  chart: 150,
  chartTall: 240,
  rail: 224,
  railSlim: 104,
  search: 280,
  /** The narrowest a cell of a grid may be, by what it holds. */
  tileSmall: 80,
  tile: 136,
  panel: 320,
  card: 380,
  /** The widest that forms and dialogs, and then whole screens, may grow. */
  form: 480,
  column: 760,
  /** The widest that a screen of grids or tables may grow. */
  page: 1680,
} as const;

/** Window widths from which the wide layout applies, and from which its rail has its full width. */
export const breakpoint = { wide: 1024, fullRail: 1280 } as const;

export const railWidth = (window: number): number => (window >= breakpoint.fullRail ? size.rail : size.railSlim);

/** A table's columns, by what they hold. */
export const cellWidth = { badge: 60, figure: 92, short: 112, amount: 124, time: 144, words: 200 } as const;

export const motion = { steady: 250, slow: 400 } as const;

export const opacity = { pressed: 0.6, disabled: 0.45 } as const;

export const typography = {
  hero: { fontSize: 26, lineHeight: 32, fontWeight: '700' },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  figure: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  heading: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  input: { fontSize: 16, fontWeight: '400' },
  strong: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
  small: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  caption: { fontSize: 11, lineHeight: 16, fontWeight: '400' },
  tag: { fontSize: 11, lineHeight: 16, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>;

/** For what a browser draws outside React Native's Text, which has this stack by itself. */
export const WEB_FONT = '-apple-system, BlinkMacSystemFont, Segoe UI, Roboto, Helvetica, Arial, sans-serif';

const bordered = { backgroundColor: palette.card, borderColor: palette.border, borderWidth: size.border };

export const surfaces = StyleSheet.create({
  card: { ...bordered, borderRadius: radius.card },
  row: { ...bordered, borderRadius: radius.control },
  /** Centres content, and keeps it readable in a wide window. */
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center', paddingHorizontal: space.lg },
  page: { width: '100%', maxWidth: size.page, alignSelf: 'center', paddingHorizontal: space.xxl },
  /** Leaves its children to the layout around it, and keeps them mounted for when it has one of its own. */
  none: { display: 'contents' },
} as const);
