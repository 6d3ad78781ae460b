import { GROUP_OF_REASON, LOCALES, wordReason } from '@clickweir/contract';
import fc from 'fast-check';
import { sumBy } from 'lodash-es';
import { describe, expect, test } from 'vitest';
import { BROWSER_CODES } from '../../src/protection/scoring/browser';
import { BOUNCES, BUYS, CARRIER, createScene, HOSTING, IDLES, networkWith, READS, SILENT, VPN } from './scene';

const AS_GIVEN = { number: String, duration: String, country: String };
const click = (...choices) => createScene().click(...choices);
const finds = (...pairs) => ({
  observed: { findings: pairs.map(([code, strength]) => ({ code, strength, params: {} })) },
});
const clock = (timeZone) => ({ observed: { timeZone } });
const SCRIPTED_MOUSE = { observed: { pointer: { moves: 40, even: 38 } } };

describe('one visit', () => {
  test.each([
    ['a VPN', VPN, ['vpn']],
    ['a proxy', networkWith({ proxy: true }), ['proxy']],
    ['a data centre', HOSTING, ['hosting']],
    ['a relay', networkWith({ relay: true, anonymous: true }), []],
    ['a satellite link', networkWith({ satellite: true }), []],
    ['a foreign clock', clock('Asia/Dhaka'), ['foreign_clock']],
    ['a bounce', BOUNCES, ['quick_exit']],
    ['no input', IDLES, ['no_input']],
    ['a mechanical mouse', SCRIPTED_MOUSE, ['mechanical_pointer']],
    ['a debugger', finds(['debugger', 'weak']), ['debugger']],
    ['one impossible trait', finds(['no_pointer', 'strong']), ['no_pointer']],
  ])('%s alone stays under 50', (_name, sign, codes) => {
    const verdict = click(sign);
    expect(verdict.codes).toEqual(codes);
    expect(verdict.riskScore).toBeLessThan(50);
  });

  test.each([
    ['a server that gives no input', [HOSTING, IDLES]],
    ['a server that converts without any input', [HOSTING, IDLES, { converted: true }]],
    ['a bounce through Tor', [networkWith({ tor: true }), BOUNCES]],
    ['two impossible traits, despite reading', [finds(['no_pointer', 'strong'], ['emulated_screen', 'strong']), READS]],
  ])('%s is fake', (_name, signs) => expect(click(...signs).fake).toBe(true));

  test('buying never outweighs proof of automation', () => {
    expect(click(finds(['webdriver', 'proof']), BUYS)).toMatchObject({ riskScore: 100, codes: ['webdriver'] });
  });

  test('reading counts in favour', () => {
    expect(click(VPN, READS)).toMatchObject({ riskScore: 10, codes: ['vpn', 'read'] });
  });

  test.each([
    ['a lost closing hit', {}],
    ['a visit still under way', { ...SILENT, observed: { left: false } }],
    ['a quick step to a second page', { ...BOUNCES, pageViews: 2 }],
    ['a time without an input count', { durationSec: 60 }],
    ['a few even mouse steps', { observed: { pointer: { moves: 6, even: 6 } } }],
    ["a hand's mouse", { observed: { pointer: { moves: 80, even: 20 } } }],
  ])('%s costs nothing', (_name, visit) => expect(click(visit).reasons).toEqual([]));

  test.each(['America/Toronto', 'Pacific/Honolulu', 'Mars/Olympus', 'constructor', '__proto__'])(
    '%s is no foreign clock in the United States',
    (zone) => expect(click(clock(zone)).reasons).toEqual([]),
  );

  test("a VPN's country says nothing of its user's clock", () => {
    expect(click(VPN, clock('Asia/Dhaka')).codes).toEqual(['vpn']);
  });

  test('giving no input counts for less on a site where many visitors give none', () => {
    const [usual, passive] = [createScene(), createScene()];
    usual.crowd(200);
    passive.clicks(200, (index) => (index % 2 ? IDLES : READS));
    expect([usual.click(IDLES).riskScore, passive.click(IDLES).riskScore]).toEqual([45, 15]);
  });

  test('a visit without an ad is scored, and never fake', () => {
    expect(click(finds(['webdriver', 'proof']), { adClick: false })).toMatchObject({ riskScore: 100, fake: false });
  });

  test('the allowlist outweighs proof and rules', () => {
    const verdict = createScene({ vpnIsFake: true }).click(VPN, finds(['webdriver', 'proof']), { allowed: true });
    expect(verdict).toMatchObject({ riskScore: 0, fake: false, codes: ['webdriver', 'vpn', 'allowlisted'] });
  });
});

describe("the advertiser's rules", () => {
  test('a click limit counts by device, and by an address that is not shared', () => {
    const verdicts = (...choices) =>
      createScene({ clickLimit: { clicks: 2, hours: 24 } })
        .clicks(3, READS, ...choices)
        .map(({ codes }) => codes.includes('rule_click_limit'));
    expect(verdicts({ device: 'one' })).toEqual([false, false, true]);
    expect(verdicts({ ip: '203.0.113.9' })).toEqual([false, false, true]);
    expect(verdicts({ ip: '203.0.113.9' }, CARRIER)).toEqual([false, false, false]);
    expect(verdicts({ device: 'one', minutesLater: 13 * 60 })).toEqual([false, false, false]);
  });

  test('an unknown country breaks no rule', () => {
    const { click } = createScene({ countries: ['BR'] });
    const from = (country) => click(networkWith({}, { country }), BUYS).codes;
    expect([from('BR'), from(null), from('US')]).toEqual([[], [], ['rule_country']]);
  });

  test('a rule keeps the score that the click would have had', () => {
    const verdict = createScene({ vpnIsFake: true }).click(VPN, READS);
    expect(verdict).toMatchObject({ riskScore: 100, baseScore: 10, codes: ['rule_vpn', 'vpn'] });
  });
});

test('whatever happens, points add up to the score and every reason reads as a whole sentence', () => {
  const anyClick = fc.tuple(
    fc.constantFrom({}, BOUNCES, SILENT, IDLES, READS, BUYS),
    fc.constantFrom({}, VPN, HOSTING, CARRIER, networkWith({ tor: true }, { country: 'DE' })),
    fc.constantFrom({}, {}, clock('Asia/Dhaka'), SCRIPTED_MOUSE, finds(['headless', 'proof'])),
    fc.record({
      ip: fc.constantFrom('203.0.113.9', '203.0.113.10', '2001:db8::1', '2001:db8::2'),
      device: fc.constantFrom('one', 'two', null, undefined),
      traits: fc.constantFrom('model', null, undefined),
      minutesLater: fc.constantFrom(0, 5, 5, 5, 2000),
      allowed: fc.nat(20).map((number) => number === 0),
    }),
  );
  const anyRules = fc.constantFrom({}, { clickLimit: { clicks: 3, hours: 2 }, countries: ['US'], vpnIsFake: true });
  fc.assert(
    fc.property(fc.array(anyClick, { minLength: 20, maxLength: 40 }), anyRules, (clicks, rules) => {
      const scene = createScene(rules);
      for (const { riskScore, reasons } of clicks.map((choices) => scene.click(...choices))) {
        expect(Number.isInteger(riskScore) && riskScore >= 0 && riskScore <= 100).toBe(true);
        expect(sumBy(reasons, 'points')).toBe(riskScore);
        const text = LOCALES.flatMap((locale) =>
          reasons.map((reason) => wordReason(reason, locale, AS_GIVEN).detail || '?'),
        );
        expect(text.join(' ')).not.toMatch(/[?{]|NaN|undefined/);
      }
    }),
    { numRuns: 60 },
  );
});

test('each browser finding has a reason, and both languages name the same figures', () => {
  expect(Object.keys(GROUP_OF_REASON)).toEqual(expect.arrayContaining([...BROWSER_CODES]));
  const params = new Proxy({}, { get: (_target, name) => `<${String(name)}>` });
  for (const code of Object.keys(GROUP_OF_REASON)) {
    const [english, portuguese] = LOCALES.map((locale) => wordReason({ code, params }, locale, AS_GIVEN).detail);
    expect(portuguese).not.toBe(english);
    expect(portuguese.match(/<\w+>/g)?.sort()).toEqual(english.match(/<\w+>/g)?.sort());
  }
});
