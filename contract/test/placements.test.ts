import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isExcludable, parsePlacement, reportedPlacement } from '../src';

const CHANNEL = 'UC_x5XG1OV2P6uZZ5FSM9Ttw';

test.each([
  [' HTTPS://WWW.News.Example/?from=ad ', 'site', 'news.example'],
  ['news.example./Sports/', 'site', 'news.example/Sports'],
  ['www.com', 'site', 'www.com'],
  ['1-800-shoes.example', 'site', '1-800-shoes.example'],
  ['mobileapp::2-com.labpixies.ColorDrips', 'app', '2-com.labpixies.ColorDrips'],
  ['mobileapp::10001-476943146', 'app', '1-476943146'],
  ['2-com.example.game', 'app', '2-com.example.game'],
  [CHANNEL, 'channel', CHANNEL],
  [`https://www.youtube.com/channel/${CHANNEL}/videos`, 'channel', CHANNEL],
  ['youtube.com/video/wtLJPvx7-ys', 'video', 'wtLJPvx7-ys'],
  ['https://www.youtube.com/watch?v=wtLJPvx7-ys&t=4', 'video', 'wtLJPvx7-ys'],
  ['youtu.be/wtLJPvx7-ys', 'video', 'wtLJPvx7-ys'],
])('%s is a %s that can be excluded', (text, kind, id) => {
  expect(parsePlacement(text)).toMatchObject({ kind, id });
  expect(isExcludable(parsePlacement(text))).toBe(true);
});

test.each(['', 'Other', '(other)', 'a.example b.example', 'me@a.example', '203.0.113.9', 'mobileapp::3-x'])(
  '"%s" is no placement',
  (text) => expect(parsePlacement(text)).toBeNull(),
);

test.each(['youtube.com', 'youtube.com/shorts', 'mail.google.com', 'google.com.br', 'anonymous.google'])(
  "%s is Google's own",
  (text) => expect([parsePlacement(text)?.kind, isExcludable(parsePlacement(text))]).toEqual(['site', false]),
);

test("a click on a site's section counts for the site", () => {
  expect(reportedPlacement('www.News.example/sports')).toBe('news.example');
});

test('a stored value reads back as the same placement', () => {
  const parts = [
    'www.',
    'http://',
    'mobileapp::',
    '2-',
    'com.',
    'A',
    'b.',
    'example',
    '/',
    'youtube.com',
    '/video/',
    CHANNEL,
  ];
  const texts = fc.oneof(
    fc.webUrl(),
    fc.array(fc.constantFrom(...parts), { maxLength: 5 }).map((chosen) => chosen.join('')),
  );
  fc.assert(
    fc.property(texts, (text) => {
      const placement = parsePlacement(text);
      expect(placement && parsePlacement(placement.value)).toEqual(placement);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
