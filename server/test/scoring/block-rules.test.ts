import { describe, expect, test } from 'vitest';
import { Dice } from '../../../dev/traffic/dice';
import { DAY, HOUR, MINUTE } from '../../src/core/clock';
import { isHeldOut, offenceOf, blockScopeOf } from '../../src/protection/blocks/auto/block-duration';
import { rangeOfReturns } from '../../src/protection/blocks/auto/return-rate';
import { BOUNCES, CARRIER, createScene, HOSTING, IDLES, networkWith, READS, VPN } from './scene';

const HOME = { ip: '203.0.113.9' };
const COMPETITOR = { ...HOME, ...BOUNCES, device: 'one', traits: 'model' };

function lengthOfBlock(verdicts) {
  const { visit, assessment, fake } = verdicts.at(-1);
  expect(fake).toBe(true);
  const { at, until } = offenceOf(visit, assessment);
  return until - at;
}

describe('a block lasts', () => {
  test.each([
    ['30 days at a home', {}, 30 * DAY],
    ['30 days on a server', HOSTING, 30 * DAY],
    ['an hour on a carrier', CARRIER, HOUR],
    ['an hour on a relay', networkWith({ relay: true }, { shared: 'relay' }), HOUR],
    ['an hour on a VPN', VPN, HOUR],
  ])('%s', (_name, network, length) => {
    expect(lengthOfBlock(createScene().clicks(3, COMPETITOR, network))).toBe(length);
  });

  test('30 days on a VPN when the advertiser wants no VPN clicks', () => {
    expect(lengthOfBlock(createScene({ vpnIsFake: true }).clicks(1, VPN))).toBe(30 * DAY);
  });

  test.each([
    ['different', {}],
    ['identical', { traits: 'model' }],
  ])('an hour in an office of %s computers', (_name, computers) => {
    const scene = createScene();
    scene.crowd(4, 0, HOME, computers);
    expect(lengthOfBlock(scene.clicks(3, COMPETITOR))).toBe(HOUR);
  });

  test('ten minutes where other people click all the time', () => {
    const scene = createScene();
    scene.crowd(20, 3, HOME, CARRIER);
    expect(lengthOfBlock(scene.clicks(3, COMPETITOR, CARRIER))).toBe(10 * MINUTE);
  });

  test('an hour while look-alike bounces may be several people, and 30 days once they cannot', () => {
    const verdicts = createScene().clicks(4, HOME, BOUNCES, { traits: 'model' });
    expect([lengthOfBlock(verdicts.slice(0, 2)), lengthOfBlock(verdicts)]).toEqual([HOUR, 30 * DAY]);
  });

  test.each([
    ['device', { device: 'one', traits: 'model', ...BOUNCES }],
    ['bot', { traits: 'rare', ...IDLES }],
  ])('12 hours where a %s that keeps changing addresses came once, and 30 days when it returns', (_name, attacker) => {
    const scene = createScene();
    scene.clicks(10, attacker);
    const verdicts = scene.clicks(2, attacker, HOME);
    expect([lengthOfBlock(verdicts.slice(0, 1)), lengthOfBlock(verdicts)]).toEqual([12 * HOUR, 30 * DAY]);
  });

  test.each([
    ['12 hours', 'clicked', {}, 12 * HOUR],
    ['an hour', 'read the site', READS, HOUR],
  ])('%s where a rotating bot came once and a neighbour has %s', (_length, _name, neighbour, length) => {
    const scene = createScene();
    const bot = { traits: 'rare', ...IDLES };
    scene.click(HOME, neighbour);
    scene.clicks(10, bot);
    expect(lengthOfBlock(scene.clicks(1, bot, HOME))).toBe(length);
  });

  test('30 days for a bot that makes up a crowd of devices', () => {
    expect(lengthOfBlock(createScene().clicks(8, HOME, IDLES))).toBe(30 * DAY);
  });
});

test('blocks can merge in an IPv6 /64 and in a data-centre /24 only', () => {
  const scopes = [HOSTING, VPN, networkWith()].map(({ network }) => blockScopeOf(HOME.ip, network));
  expect(scopes).toEqual(['203.0.113.0/24', HOME.ip, HOME.ip]);
  expect(blockScopeOf('2001:db8:1:2::9', networkWith().network)).toBe('2001:db8:1:2::/64');
});

test('the holdout draws a tenth of offenders, and none while it is off', () => {
  const drawn = (holdout) => Array.from({ length: 5000 }, (_, index) => isHeldOut({ holdout, salt: 's' }, `${index}`));
  expect(drawn(true).filter(Boolean).length / 5000).toBeCloseTo(0.1, 1);
  expect(drawn(false)).not.toContain(true);
});

test('the measured range holds the truth at least eight times in ten, though a few offenders make most clicks', () => {
  const dice = new Dice(1);
  const sum = (counts) => counts.reduce((total, count) => total + count, 0);
  const held = Array.from({ length: 300 }, () => {
    const offender = () => (dice.chance(0.3) ? dice.spread(2, 60) : 0);
    const [sample, blocked] = [Array.from({ length: 30 }, offender), Array.from({ length: 270 }, offender)];
    const seen = { returns: sum(sample), squares: sum(sample.map((count) => count ** 2)), most: Math.max(...sample) };
    const { low, high } = rangeOfReturns(seen, 9);
    return low <= sum(blocked) && sum(blocked) <= high;
  });
  expect(held.filter(Boolean).length).toBeGreaterThanOrEqual(240);
  expect(held).toContain(false);
});
