import { describe, expect, test } from 'vitest';
import { IPHONE } from '../../../dev/support/hits';
import { Dice } from '../../../dev/traffic/dice';
import { MAX_RECORDS } from '../../src/protection/scoring/history/click-history';
import { BOUNCES, BUYS, CARRIER, createScene, firstFake, HOSTING, IDLES, READS, SILENT, VPN } from './scene';

const HOME = { ip: '203.0.113.9' };
const ONE_DEVICE = { device: 'one', traits: 'model' };
const BARE_HIT = { device: null, traits: null };
const variedReading = (index) => ({ durationSec: 16 * 2 ** (index % 6), interactions: 20 });

function settledScene(bouncesInTen = 3) {
  const scene = createScene();
  scene.crowd(200, bouncesInTen, (index) => (index % 4 === 1 ? { traits: 'popular' } : {}));
  return scene;
}

describe('one device', () => {
  test.each([10, 26 * 60])('is caught on its third bounce, about %i minutes apart, from any address', (minutes) => {
    const verdicts = settledScene().clicks(3, ONE_DEVICE, BOUNCES, { minutesLater: minutes });
    expect(firstFake(verdicts)).toBe(3);
    expect(verdicts[2].reasons[0]).toMatchObject({ code: 'repeat_device', params: { clicks: 3 } });
  });

  test('gets more bounces on a site where most visitors bounce', () => {
    expect(firstFake(settledScene(7).clicks(8, ONE_DEVICE, BOUNCES))).toBeGreaterThan(3);
  });

  test('may compare offers, and bounce now and then', () => {
    const conduct = [READS, BOUNCES, READS, READS, BOUNCES, READS];
    expect(firstFake(settledScene().clicks(6, ONE_DEVICE, HOME, (index) => conduct[index]))).toBe(0);
  });

  test.each([
    ['is caught on the second day when it lingers on one page of one ad', () => ({}), 5],
    ['may linger when it tries other words', (index) => ({ keyword: `words ${index >> 1}` }), 0],
    ['may linger when it now and then opens a second page', (index) => ({ pageViews: index === 2 ? 2 : 1 }), 0],
  ])('%s', (_name, habit, caughtAt) => {
    const threeADay = (index) => ({ minutesLater: index % 3 === 0 ? 1500 : 2 + index });
    expect(firstFake(settledScene().clicks(6, ONE_DEVICE, HOME, threeADay, variedReading, habit))).toBe(caughtAt);
  });

  test('may fumble three taps, but not keep tapping', () => {
    expect(firstFake(settledScene().clicks(5, ONE_DEVICE, HOME, SILENT, { minutesLater: 0.05 }))).toBe(4);
  });

  test('may return daily once it has bought, and is caught in the end if it never does', () => {
    const daily = (index) => ({ ...ONE_DEVICE, ...variedReading(index), minutesLater: 900 + ((index * 97) % 500) });
    const buyer = settledScene();
    buyer.click(ONE_DEVICE, BUYS);
    expect(firstFake(buyer.clicks(18, daily))).toBe(0);
    expect(settledScene().clicks(18, daily).at(-1)).toMatchObject({ fake: true, codes: ['click_volume', 'read'] });
  });

  test('is caught by a timer, however it reads', () => {
    const verdicts = settledScene().clicks(9, HOME, { traits: 'model', minutesLater: 240 }, variedReading);
    expect(verdicts[8]).toMatchObject({
      fake: true,
      reasons: [{ code: 'clockwork', params: { seconds: 14_400 } }, {}],
    });
  });

  test('is caught later by a timer that wobbles', () => {
    const wobbling = (index) => ({ minutesLater: [218, 262, 240, 225, 255][index % 5] });
    expect(firstFake(settledScene().clicks(14, HOME, { traits: 'model' }, wobbling, variedReading))).toBe(11);
  });
});

describe('one address', () => {
  test('private windows do not hide a competitor, and rare traits tell sooner', () => {
    const caughtAt = (traits) => firstFake(settledScene().clicks(6, HOME, BOUNCES, { traits }));
    expect([caughtAt('rare'), caughtAt('popular')]).toEqual([2, 3]);
  });

  test('an office of identical computers is left alone', () => {
    expect(firstFake(settledScene().crowd(40, 3, HOME, { traits: 'model' }))).toBe(0);
  });

  test.each([
    ['known', CARRIER],
    ['unknown', {}],
  ])('a busy %s carrier with one popular phone is left alone', (_name, network) => {
    const oftenPopular = (index) => ({ traits: index % 3 ? 'popular' : undefined, minutesLater: (index % 5) / 10 });
    expect(firstFake(settledScene().crowd(300, 4, HOME, network, oftenPopular))).toBe(0);
  });

  test('an offender behind a carrier is found among its neighbours, who stay clear', () => {
    const scene = settledScene();
    scene.crowd(12, 3, HOME, CARRIER);
    expect(scene.clicks(8, HOME, CARRIER, BOUNCES, { traits: 'rare' }).at(-1).fake).toBe(true);
    expect(scene.click(HOME, CARRIER, BOUNCES).codes).toEqual(['quick_exit']);
  });

  test('changing addresses inside a /64 changes nothing', () => {
    const verdicts = settledScene().clicks(3, SILENT, (index) => ({
      traits: 'rare',
      ip: `2001:db8:1:2::${index + 1}`,
    }));
    expect(verdicts[2].reasons[0]).toMatchObject({ code: 'repeat_range', params: { range: '2001:db8:1:2::/64' } });
    expect(verdicts[2].fake).toBe(true);
  });

  test('a /24 counts as one only in a data centre', () => {
    const sweep = (network) =>
      firstFake(settledScene().clicks(8, network, (index) => ({ ip: `203.0.113.${index + 1}` })));
    expect([sweep(HOSTING), sweep(VPN), sweep({})]).toEqual([4, 0, 0]);
  });
});

test.each([
  ['that the address data takes for homes abroad', { observed: { timeZone: 'Asia/Dhaka' } }],
  ['that also carries VPNs', VPN],
])('a silent sweep is caught in a range %s', (_name, network) => {
  const verdicts = settledScene().clicks(6, network, SILENT, (index) => ({ ip: `203.0.113.${index + 1}` }));
  expect(verdicts[5].fake).toBe(true);
  expect(verdicts[5].reasons[0]).toMatchObject({ code: 'repeat_range', params: { range: '203.0.113.0/24' } });
});

describe('hits with nothing but the required fields', () => {
  const rapid = (times, ...choices) =>
    firstFake(createScene().clicks(times, BARE_HIT, { minutesLater: 0 }, ...choices));

  test('one address that clicks again and again is caught', () => {
    expect(rapid(10, HOME)).toBe(6);
    expect(rapid(20, HOME, CARRIER)).toBe(13);
  });

  test('many different browsers at one address are not', () => {
    expect(rapid(30, HOME, (index) => ({ userAgent: `browser ${index}` }))).toBe(0);
  });

  test('identical phones on many addresses are not', () => expect(rapid(100)).toBe(0));
});

describe('many addresses', () => {
  test('rare traits that never give input are one machine', () => {
    const scene = settledScene();
    const verdicts = scene.clicks(4, IDLES, { traits: 'rare' });
    expect(firstFake(verdicts)).toBe(3);
    expect(verdicts[3].codes).toContain('rotating_addresses');
    expect(scene.click(READS, { traits: 'rare' }).riskScore).toBe(0);
  });

  test("a popular phone's run of bounces is not", () => {
    expect(firstFake(settledScene().clicks(8, BOUNCES, { traits: 'popular' }))).toBe(0);
  });

  test("a competitor's repeats are not held against others with its phone", () => {
    const scene = settledScene();
    scene.clicks(15, ONE_DEVICE, SILENT);
    expect(scene.click(SILENT, { traits: 'model' }).codes).toEqual(['no_input']);
  });

  test('hopping between VPNs does not hide a competitor', () => {
    const verdicts = settledScene().clicks(3, VPN, BOUNCES, { traits: 'rare' });
    expect(verdicts.map(({ fake }) => fake)).toEqual([false, true, true]);
    expect(verdicts[2].codes[0]).toBe('repeat_hidden');
  });

  test("a hopper's clicks are not held against its model at home, or on a VPN days after it stopped", () => {
    const scene = settledScene();
    scene.clicks(10, VPN, BOUNCES, { traits: 'rare' });
    expect(scene.click(BOUNCES, { traits: 'rare', minutesLater: 180 }).codes).toEqual(['quick_exit']);
    expect(scene.click(VPN, BOUNCES, { traits: 'rare', minutesLater: 3000 }).codes).toEqual(['vpn', 'quick_exit']);
  });

  test('two people at home who bounce are not in disguise because someone with their model once used a VPN', () => {
    const scene = settledScene();
    scene.click(VPN, BOUNCES, { traits: 'rare' });
    scene.click(BOUNCES, { traits: 'rare', minutesLater: 600 });
    expect(scene.click(BOUNCES, { traits: 'rare' }).fake).toBe(false);
  });

  test("a VPN user with a hopper's model, hours later, is not fake for a lost closing hit", () => {
    const scene = settledScene();
    scene.clicks(4, VPN, BOUNCES, { traits: 'rare' });
    expect(scene.click(VPN, { traits: 'rare', minutesLater: 600 }).fake).toBe(false);
  });

  test.each([
    ['bounce', BOUNCES],
    ['give no input', IDLES],
    ['read alike, a minute apart', { ...READS, minutesLater: 1 }],
  ])('on a new site, 20 identical phones are 20 people even if they all %s', (_name, conduct) => {
    expect(firstFake(createScene().clicks(20, conduct, { userAgent: IPHONE, traits: 'model' }))).toBe(0);
  });

  test('a flood of wiped phones from one far zone that all skim is caught', () => {
    const skims = (index) => ({ durationSec: 10 + ((index * 7) % 24), interactions: 3 });
    const last = settledScene()
      .clicks(24, { observed: { timeZone: 'Asia/Dhaka' } }, skims)
      .at(-1);
    expect(last).toMatchObject({ fake: true, codes: expect.arrayContaining(['alike_visits']) });
  });

  test("a farm's returning phones are not held against a traveller who reads as long as they do", () => {
    const scene = settledScene();
    const inDhaka = { observed: { timeZone: 'Asia/Dhaka' } };
    scene.clicks(30, inDhaka, READS, (index) => ({ device: `phone ${index % 7}` }));
    expect(scene.click(inDhaka, READS).riskScore).toBe(0);
  });

  test('visits that all last the same are a script', () => {
    const acted = (index) => ({ traits: 'rare', durationSec: 33 + (index % 9), interactions: 12 });
    expect(settledScene().clicks(10, acted).at(-1)).toMatchObject({ fake: true, codes: ['alike_visits', 'read'] });
  });

  test('but not where everyone watches the same video', () => {
    const dice = new Dice(1);
    const viewer = (index) => ({
      traits: `model ${dice.between(1, 30)}`,
      durationSec: 33 + (index % 9),
      interactions: 3,
    });
    expect(firstFake(settledScene().clicks(600, viewer))).toBe(0);
  });

  test('phones in one far zone that all keep returning are a farm, and a traveller from there is not', () => {
    const scene = settledScene();
    const inDhaka = { observed: { timeZone: 'Asia/Dhaka' } };
    const phone = (index) => ({ device: `phone ${index % 7}`, traits: `model ${index % 7}` });
    const last = scene.clicks(28, inDhaka, phone, variedReading).at(-1);
    expect(last).toMatchObject({ fake: true, codes: ['click_farm', 'foreign_clock', 'read'] });
    expect(scene.click(inDhaka, BOUNCES).fake).toBe(false);
  });
});

test('a click history stays small however often its address clicks', () => {
  const scene = createScene();
  scene.clicks(200, HOME, ONE_DEVICE);
  expect(Math.max(...[...scene.history.histories.values()].map(({ records }) => records.length))).toBe(MAX_RECORDS);
});
