import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readLanding } from './landing';

const landingOf = (query: string) => readLanding(new URL(`https://shop.example/?${query}`));

test.each([
  ['gad_campaignid=1', 'google'],
  ['GCLID=A', 'google'],
  ['gclid=&gclid=A', 'google'],
  ['utm_source=Google&utm_medium=CPC', 'google'],
  ['utm_source=adwords&utm_medium=ppc', 'google'],
  ['utm_source=facebook.com&utm_medium=cpc', 'meta'],
  ['utm_source=an&utm_medium=paid_social', 'meta'],
  ['utm_source={{site_source_name}}&utm_medium=paid&fbclid=x', 'meta'],
  ['gclid=', undefined],
  ['gclid={gclid}', undefined],
  ['gad_source=1', undefined],
  ['utm_source=google&utm_medium=organic', undefined],
  ['utm_source=bing&utm_medium=cpc&fbclid=x', undefined],
  ['utm_source=metacritic&utm_medium=cpc', undefined],
  ['utm_source=facebook&utm_medium=social&fbclid=x', undefined],
])('?%s is an ad of %s', (query, platform) => {
  expect(landingOf(query).ad?.platform).toBe(platform);
});

test('any bytes in an address give short, printable text', () => {
  const escape = fc.nat(255).map((byte) => `%${byte.toString(16).padStart(2, '0')}`);
  const text = fc.array(fc.oneof(escape, fc.string({ unit: 'binary' })), { maxLength: 100, size: 'max' });
  fc.assert(
    fc.property(text, (pieces) => {
      const typed = pieces.join('').replace(/[#?]/g, '');
      const { path, ad } = readLanding(new URL(`https://shop.example/${typed}?gclid=A&cw_plc=${typed}`));
      expect(ad?.gclid).toBe('A');
      for (const kept of [path, ad?.placement ?? '']) expect(kept).toMatch(/^[^\p{Cc}\p{Cs}\uFFFD]{0,300}$/u);
    }),
  );
});
