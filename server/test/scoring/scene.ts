import { NO_RULES } from '../../src/accounts/domains/model';
import { MINUTE } from '../../src/core/clock';
import { UNKNOWN_NETWORK } from '../../src/protection/network/facts';
import { assess } from '../../src/protection/scoring/assess';
import { DomainHistory } from '../../src/protection/scoring/history/domain-history';
import { keysOf } from '../../src/protection/scoring/history/keys';

export const BOUNCES = { durationSec: 4, interactions: 2 };
export const SILENT = { durationSec: 5, interactions: 0 };
export const IDLES = { durationSec: 25, interactions: 0 };
export const READS = { durationSec: 40, interactions: 15 };
export const BUYS = { ...READS, converted: true };

export function networkWith(flags = {}, facts = {}) {
  return { network: { ...UNKNOWN_NETWORK, country: 'US', ...facts, flags: { ...UNKNOWN_NETWORK.flags, ...flags } } };
}
export const HOSTING = networkWith({ hosting: true });
export const VPN = networkWith({ hosting: true, vpn: true });
export const CARRIER = networkWith({}, { shared: 'carrier' });

/** One domain's history, in memory. Each click is a new person's on a new address, unless it says otherwise. */
export function createScene(rules = {}) {
  const history = new DomainHistory();
  const domain = { id: 'domain', salt: 'salt', autoBlock: true, blockDays: 30, rules: { ...NO_RULES, ...rules } };
  let [count, time] = [0, Date.parse('2027-03-01')];

  function click(...choices) {
    count += 1;
    // The waits are uneven, so that they are never taken for a timer's.
    const { minutesLater = 2 + ((count * 7) % 23), allowed = false, ...given } = Object.assign({}, ...choices);
    const { device = `device ${count}`, traits = `traits ${count}`, observed, ...session } = given;
    time += minutesLater * MINUTE;
    const visit = {
      id: `session ${count}`,
      visitorId: `visitor ${count}`,
      domain,
      ip: `100.${count >> 8}.${count & 255}.1`,
      userAgent: 'browser',
      ...networkWith(),
      deviceFingerprint: device ?? `${session.ip} ${session.userAgent}`,
      evidence: { hasDeviceId: device !== null, traits: traits ?? undefined, left: true, ...observed },
      startedAt: new Date(time),
      lastHitAt: new Date(time),
      adClick: true,
      threshold: 70,
      durationSec: null,
      interactions: null,
      pageViews: 1,
      converted: false,
      ...session,
    };
    const assessment = assess(history, visit, { keys: keysOf(visit), allowed, unroutable: false });
    return { ...assessment.verdict, codes: assessment.verdict.reasons.map(({ code }) => code), visit, assessment };
  }

  /** `choices` may be functions of the click's number. */
  const clicks = (times, ...choices) =>
    Array.from({ length: times }, (_, index) =>
      click(...choices.map((choice) => (typeof choice === 'function' ? choice(index) : choice))),
    );

  /** Ordinary visitors, of whom so many in ten bounce. */
  const crowd = (times, bouncesInTen = 3, ...choices) =>
    clicks(
      times,
      (index) =>
        (index * 7) % 10 < bouncesInTen
          ? [BOUNCES, BOUNCES, SILENT][index % 3]
          : { durationSec: 16 * 2 ** (index % 6) + (index % 7) * 5, interactions: 9 },
      ...choices,
    );

  return { history, click, clicks, crowd };
}

/** The number of the first fake click, counted from 1; 0 when there is none. */
export const firstFake = (verdicts) => verdicts.findIndex(({ fake }) => fake) + 1;
