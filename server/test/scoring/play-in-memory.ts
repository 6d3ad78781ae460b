import { memoize } from 'lodash-es';
import type { SimulatedVisit } from '../../../dev/traffic';
import { NO_RULES } from '../../src/accounts/domains/model';
import { blockScopeOf } from '../../src/protection/blocks/auto/block-duration';
import { BlockScope } from '../../src/protection/blocks/auto/block-scope';
import { enforce } from '../../src/protection/blocks/auto/enforce';
import { referrerHost } from '../../src/protection/collect/landing';
import { createNetworkDirectory } from '../../src/protection/network/directory';
import { assess } from '../../src/protection/scoring/assess';
import { judgeBrowser } from '../../src/protection/scoring/browser';
import { DomainHistory } from '../../src/protection/scoring/history/domain-history';
import { keysOf } from '../../src/protection/scoring/history/keys';

const domain = { id: 'domain', salt: 'salt', autoBlock: true, blockDays: 30, rules: NO_RULES, holdout: false };
const WEBDRIVER = [{ code: 'webdriver', strength: 'proof', params: {} }];

/** The scorer and the block rules without the collector or a database, for weeks of traffic in a second. */
export function playInMemory(visits: SimulatedVisit[], directory = createNetworkDirectory()) {
  const history = new DomainHistory();
  const scopeAt = memoize((value: string) => new BlockScope(domain.id, value));
  const rows = visits
    .filter(({ billed }) => billed)
    .map((visit) => ({ ...visit, adClick: true, excluded: false, fake: false, causedBlock: false, reasons: [] }));
  const events = rows.flatMap((row) => [
    { row, ended: false, time: Date.parse(row.at) },
    { row, ended: true, time: Date.parse(row.at) + 1000 * (row.seconds ?? 0) },
  ]);

  for (const { row, ended, time } of events.sort((a, b) => a.time - b.time)) {
    const { id, ip, userAgent, traits, timeZone, fake, causedBlock } = row;
    const network = directory.lookup(ip, userAgent);
    const scope = scopeAt(blockScopeOf(ip, network));
    scope.advanceTo(new Date(time));
    if (!ended) row.excluded = !row.url.includes('fbclid') && scope.isBlocked(ip);
    if (row.excluded) continue;

    const visit = {
      id,
      visitorId: id,
      domain,
      ip,
      userAgent,
      network,
      deviceFingerprint: row.browser,
      adClick: true,
      platform: row.url.includes('fbclid') ? 'meta' : 'google',
      keyword: new URL(row.url).searchParams.get('utm_term'),
      referrer: referrerHost(row.referrer),
      threshold: 70,
      startedAt: new Date(row.at),
      lastHitAt: new Date(time),
      pageViews: row.pages,
      converted: ended && row.converted,
      durationSec: ended ? row.seconds : null,
      interactions: ended ? row.interactions : null,
      evidence: {
        hasDeviceId: true,
        traits,
        timeZone,
        left: ended,
        conversion: ended && row.converted ? { count: 1, seconds: row.seconds ?? 0 } : undefined,
        findings: row.automated ? WEBDRIVER : [],
      },
      ...(row.script === false && {
        deviceFingerprint: ip + userAgent,
        evidence: { logOnly: { assets: row.assets }, findings: judgeBrowser({ userAgent, isLogged: true }) },
      }),
    };
    const assessment = assess(history, visit, { keys: keysOf(visit), allowed: false, unroutable: false });
    Object.assign(row, assessment.verdict, {
      causedBlock: enforce(scope, visit, assessment, { fake, causedBlock }),
    });
  }
  return rows;
}
