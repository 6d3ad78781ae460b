import { describe, expect, test } from 'vitest';
import { BOUNCES, createScene, firstFake, HOSTING, READS, VPN } from './scene';

const converts = (conduct, conversion = {}) => ({
  ...conduct,
  converted: true,
  observed: { conversion: { count: 1, seconds: conduct.durationSec, ...conversion } },
});
const AT_ONCE = converts({ durationSec: 5, interactions: 7 });
const CALLS = { ...converts(BOUNCES), userAgent: 'Mobile Safari' };
const ONE_DEVICE = { device: 'one', ip: '203.0.113.7' };
const click = (...choices) => createScene().click(...choices);

describe('a conversion counts against its visit', () => {
  test('seconds after landing from a server', () => {
    expect(click(HOSTING, AT_ONCE)).toMatchObject({
      fake: true,
      codes: ['hosting', 'instant_conversion', 'quick_exit'],
    });
  });

  test('with junk answers, which alone block no reader', () => {
    expect(click(converts(READS, { answersScore: 90 }))).toMatchObject({
      fake: false,
      codes: ['junk_answers', 'read'],
    });
  });

  test.each([
    ['at once', AT_ONCE, 4],
    ['after reading', converts(READS), 8],
  ])('when one device keeps converting %s', (_name, conduct, first) => {
    const verdicts = createScene().clicks(9, ONE_DEVICE, conduct, (index) => ({ minutesLater: 20 + index ** 2 }));
    expect(firstFake(verdicts)).toBe(first);
    expect(verdicts[8].codes).toContain('repeat_conversions');
    expect(verdicts[8].codes).not.toContain('customer');
  });

  test('and makes its device no customer', () => {
    const scene = createScene();
    scene.click(ONE_DEVICE, converts(READS));
    scene.click(ONE_DEVICE, converts(READS, { answersScore: 90 }));
    expect(scene.click(ONE_DEVICE, BOUNCES).codes).toEqual(['quick_exit']);
  });
});

describe('a conversion speaks for', () => {
  test.each([
    ['a quick tap to call', [CALLS]],
    ['a call through a VPN that no list names', [HOSTING, CALLS]],
    ['a form that the browser filled in', [AT_ONCE]],
    ['a lead on a VPN', [VPN, AT_ONCE]],
    ['a lead on a cloud desktop', [HOSTING, converts(READS)]],
    ['a lead with a slip in an answer', [converts(READS, { answersScore: 30 })]],
  ])('%s', (_name, choices) => expect(click(...choices).riskScore).toBe(0));

  test('a second and a third enquiry', () => {
    expect(createScene().clicks(3, ONE_DEVICE, CALLS).at(-1).riskScore).toBe(0);
  });

  test('a customer who orders every day', () => {
    const lunchTimes = (index) => ({ minutesLater: 24 * 60 + (index % 2 ? 400 : -400), adClick: false });
    const scores = createScene().clicks(20, ONE_DEVICE, converts(READS), lunchTimes);
    expect(scores.filter(({ riskScore }) => riskScore > 0)).toEqual([]);
  });
});
