import { domainToASCII } from 'node:url';
import { networkName, wordReason } from '@clickweir/contract';
import { translationFor } from '@/i18n';
import { COUNTRY_CODES, formatFor } from '@/i18n/format';
import { readableHostname, siteUrl } from '@/i18n/hostname';
import en from '@/i18n/en.json';
import ptBR from '@/i18n/pt-BR.json';

// That the code asks only for keys that English has, every error code among them, is checked by the types.

function flatten(group, path = '') {
  return Object.entries(group).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : flatten(value, `${path}${key}.`),
  );
}

const english = new Map(flatten(en));
const portuguese = new Map(flatten(ptBR));

describe('texts', () => {
  test('no key is missing from either language, and none is empty', () => {
    expect([...english.keys()].filter((key) => !portuguese.get(key))).toEqual([]);
    expect([...portuguese.keys()].filter((key) => !english.get(key))).toEqual([]);
  });

  test('both languages take the same values', () => {
    // A language may spell out a count of one, or leave it out.
    const valuesOf = (text = '') => [...new Set(text.match(/\{\{(?!count)\w+\}\}/g))].sort().join();
    expect([...english].filter(([key, text]) => valuesOf(text) !== valuesOf(portuguese.get(key)))).toEqual([]);
  });

  test('a count chooses the plural and is written in the language', () => {
    const { t } = translationFor('pt-BR');
    expect([0, 1, 1200].map((count) => t('domains.count', { count }))).toEqual([
      '0 domínios',
      '1 domínio',
      '1.200 domínios',
    ]);
  });

  test('a value that looks like a placeholder stays text', () => {
    const text = translationFor('en').t('install.share.opening', { hostname: '{{kind}} $&', kind: 'code' });
    expect(text).toMatch(/on \{\{kind\}\} \$&\..*code\.$/s);
  });
});

describe('formats', () => {
  const NOW = Date.parse('2027-01-07T12:00:00Z');
  beforeAll(() => jest.useFakeTimers({ now: NOW }));

  test.each([
    ['number', [96204.5], '96,204.5', '96.204,5'],
    ['compact', [1540], '1.5K', '1,5 mil'],
    ['compact', [999_960], '1M', '1 mi'],
    ['money', [1_412_800_000, 'BRL'], 'R$1,412.80', 'R$ 1.412,80'],
    ['money', [5e6, null], '—', '—'],
    ['rate', [25], '25.0%', '25,0%'],
    ['rate', [2, 2], '2.00%', '2,00%'],
    ['rate', [null], '—', '—'],
    ['day', ['2027-01-01'], 'Jan 1', '1 de jan.'],
    ['hour', [14], '2:00 PM', '14:00'],
    ['relative', [NOW + 5000], 'just now', 'agora'],
    ['relative', [NOW - 150_000], '2 min ago', 'há 2 min'],
    ['relative', [NOW + 29.99 * 86_400_000], 'in 30 days', 'em 30 dias'],
    ['duration', [0], '0 s', '0 s'],
    ['duration', [119.6], '2 min', '2 min'],
    ['duration', [3725], '1 h 2 min', '1 h 2 min'],
    ['duration', [720 * 3600], '30 days', '30 dias'],
    ['country', ['DE'], 'Germany', 'Alemanha'],
    ['country', [null], 'Unknown', 'Desconhecido'],
  ])('%s of %j', (name, values, ...expected) => {
    const written = ['en', 'pt-BR'].map((locale) => formatFor(locale)[name](...values));
    expect(written.map((text) => text.replace(/\s/g, ' '))).toEqual(expected);
  });

  test("a time names its zone unless that is the device's", () => {
    const deviceZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
    expect(formatFor('en', 'Pacific/Marquesas').time(NOW)).toMatch(/^2:30\sAM GMT-9:30$/);
    expect(formatFor('en', deviceZone).time(NOW)).toMatch(/^\d+:\d\d\s[AP]M$/);
  });

  test.each([
    [
      'rule_click_limit',
      { clicks: 1200, hours: 720, limit: 3 },
      'click 1,200 within 30 days',
      '1.200º clique em 30 dias',
    ],
    ['rule_country', { country: 'DE' }, '(Germany)', '(Alemanha)'],
    ['foreign_clock', { timeZone: 'America/New_York', country: 'BR' }, 'New York time', 'horário de New York'],
    ['read', { seconds: 125 }, 'for 2 min 5 s.', 'por 2 min 5 s.'],
  ])('the reason %s words its values', (code, params, ...expected) => {
    const details = ['en', 'pt-BR'].map((locale) => wordReason({ code, params }, locale, formatFor(locale)).detail);
    expect(details).toEqual(expected.map((text) => expect.stringContaining(text)));
  });

  test("a network's code becomes its name, and any other source stays", () => {
    const names = ['ig', 'g', 'd', 'newsletter', 'constructor'].map((code) => networkName(code, 'pt-BR'));
    expect(names).toEqual(['Instagram', 'Pesquisa do Google', 'Rede de Display', 'newsletter', 'constructor']);
  });

  test('a hostname is shown in its own letters, unless it only looks encoded', () => {
    const encoded = domainToASCII('açaí.com.br');
    expect([encoded, 'xn--!.example'].map(readableHostname)).toEqual(['açaí.com.br', 'xn--!.example']);
    expect(siteUrl('açaí.com.br')).toBe(`https://${encoded}`);
  });

  test('a time is written in a zone whose name the phone does not know', () => {
    const { DateTimeFormat } = Intl;
    jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
      if (options.timeZone === 'Asia/Calcutta') throw new RangeError('Incorrect timeZone information provided');
      return new DateTimeFormat(locale, options);
    });
    expect(formatFor('pt-BR', 'Asia/Calcutta').dateTime('2027-01-07T20:00:00Z')).toMatch(/^8 de jan\.,? 0?1:30/);
  });

  test('the countries are those of ISO 3166, and Kosovo', () => {
    expect(COUNTRY_CODES).toHaveLength(250);
  });
});
