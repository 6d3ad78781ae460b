/** The Clickweir mark, on a square of 96: a shield that holds the water back, with a pointer above the line. */
export const mark = {
  viewBox: '0 0 96 96',
  shield:
    'M48 6c9 6.5 20 10 33 10.5a3 3 0 0 1 3 3V47c0 21-14.5 35.5-36 44C26.5 82.5 12 68 12 47V19.5a3 3 0 0 1 3-3C28 16 39 12.5 48 6Z',
  water:
    'M15.6 63.5c5.4-4 10.8-4 16.2 0s10.8 4 16.2 0 10.8-4 16.2 0 10.8 4 16.2 0C74.8 76 63.3 85 48 91 32.7 85 21.2 76 15.6 63.5Z',
  pointer: 'M37 25l26 11.5-11.2 3.8L48 51.5Z',
} as const;
