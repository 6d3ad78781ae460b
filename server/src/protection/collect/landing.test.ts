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
  ['utm_source=facebook_paid&utm_medium=social', 'meta'],
  ['utm_source=paid-social-ig', 'meta'],
  ['utm_source=l.facebook.com&utm_medium=cpc', 'meta'],
  ['utm_source=FBads', 'meta'],
  ['utm_source=google+/+cpc', 'google'],
  ['utm_source=googleads&utm_medium=search', 'google'],
  ['msclkid=M&gclid=A&gad_campaignid=1&utm_source=google&utm_medium=cpc', 'microsoft'],
  ['gclid=A&gclsrc=3p.ds', 'microsoft'],
  ['gclid=A&gclsrc=aw.ds', 'google'],
  ['msclkid={msclkid}&gclid=A', 'google'],
  ['utm_source=facebook_unpaid', undefined],
  ['utm_source=facebook_non_paid', undefined],
  ['utm_source=facebook_leads', undefined],
  ['utm_source=threads', undefined],
  ['utm_source=tiktok_paid&fbclid=x', undefined],
  ['notgclid=A&q=gclid', undefined],
  ['gclid=', undefined],
  ['gclid={gclid}', undefined],
  ['gclid=undefined', undefined],
  ['msclkid=null&gclid=A', 'google'],
  ['utm_source=facebook&utm_medium=non-paid', undefined],
  ['gad_source=1', undefined],
  ['utm_source=google&utm_medium=organic', undefined],
  ['utm_source=bing&utm_medium=cpc&fbclid=x', undefined],
  ['utm_source=metacritic&utm_medium=cpc', undefined],
  ['utm_source=facebook&utm_medium=social&fbclid=x', undefined],
])('?%s is an ad of %s', (query, platform) => {
  expect(landingOf(query).ad?.platform).toBe(platform);
});

test.each([
  ['/#/offer?gclid=A', '/'],
  ['/offer#prices?gclid=A', '/offer'],
  ['/offer#gclid=A', '/offer'],
  ['/?lang=en&amp;gclid=A', '/'],
  ['/?lang=en&amp;amp;gclid=A&amp;x=1', '/'],
  ['/?lang=en&amp%3Bgclid=A', '/'],
  ['/?lang=en&#038;gclid=A', '/'],
  ['/?lang=en\\u0026gclid=A', '/'],
  ['/?lang=en?gclid=A', '/'],
  ['/??gclid=A', '/'],
  ['/?lang=en;gclid=A;x=1', '/'],
  ['/?gclid=A?lang=en', '/'],
  ['/?gclid=A/', '/'],
  ['/?gclid=A,A', '/'],
  ['/?gclid%3DA', '/'],
  ['/?utm_term=shoes%26gclid%3DA', '/'],
  ['/offer&gclid=A', '/offer'],
  ['/offer&lang=en&gclid=A', '/offer'],
  ['/offer%3Flang=en%26gclid=A', '/offer'],
  ['/q&a/network/?gclid=A', '/q&a/network/'],
  ['/network%20cables/?gclid=A', '/network cables/'],
  ['/login?next=/offer?gclid=A', '/login'],
  ['/login?next=%2F%3Fgclid%3Dold&gclid=A', '/login'],
])('%s holds the click id A, on the page %s', (address, path) => {
  expect(readLanding(new URL(`https://shop.example${address}`))).toMatchObject({ path, ad: { gclid: 'A' } });
});

test('redirects that wrap an address in another keep its click id and its keyword', () => {
  const keyword = fc.stringMatching(/^[a-zç&?=%+#]{1,10}( [a-z]{1,5})?$/);
  fc.assert(
    fc.property(fc.stringMatching(/^[\w-]{1,90}$/), keyword, fc.nat(3), (gclid, term, redirects) => {
      let address = `https://shop.example/?utm_term=${encodeURIComponent(term)}&gclid=${gclid}&email=a@b.example`;
      for (let n = 0; n < redirects; n += 1) address = `https://shop.example/go?to=${encodeURIComponent(address)}`;
      expect(readLanding(new URL(address)).ad?.parameters).toEqual({ gclid, utm_term: term });
    }),
  );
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

test.each([
  ['/unsubscribe/first.last+shop@mail.example.com.br/done', '/unsubscribe/[email]/done'],
  ['/u/jo%C3%A3o%40mail.example', '/u/[email]'],
  ['/u/reader%2540mail.example', '/u/[email]'],
  ["/to=o'reader@mail.example;step=2", '/to=[email];step=2'],
  ...['/@shop.example', '/logo@2x.png', '/docs/kit@1.2.3', '/map/@-23.5,-46.6'].map((path) => [path, path]),
])('the path %s is kept as %s', (path, kept) => {
  expect(readLanding(new URL(`https://shop.example${path}`)).path).toBe(kept);
});

test('no campaign value keeps an e-mail address, even one that its length would cut', () => {
  const names = ['utm_source', 'utm_medium', 'utm_campaign', 'utm_term', 'network', 'placement'];
  const landing = landingOf(
    `gclid=A&${names.map((name) => `${name}=${'x'.repeat(190)}+reader%40mail.example`).join('&')}`,
  );
  expect(landing.utmCampaign).toMatch(/ \[email]$/);
  expect(JSON.stringify(landing)).not.toContain('reader');
});
