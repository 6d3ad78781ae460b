import type { SimulatedVisit } from '../../../dev/traffic';
import { enforce } from '../../src/blocks/auto/enforce';
import { blocksFor } from '../../src/blocks/auto/offences';
import { territoryOf } from '../../src/blocks/auto/sentence';
import { Territory, type Spell } from '../../src/blocks/auto/territory';
import { NO_RULES } from '../../src/domains/model';
import { createNetworkDirectory } from '../../src/network/directory';
import { assess } from '../../src/scoring/assess';
import { History } from '../../src/scoring/history/history';
import { keysOf } from '../../src/scoring/history/keys';

const domain = { id: 'domain', salt: 'salt', autoBlock: true, blockDays: 30, rules: NO_RULES, holdout: false };
const WEBDRIVER = [{ code: 'webdriver', strength: 'proof', params: {} }];

/** A territory as the database would give it at `time`. */
function loadTerritory(value: string, spell: Spell | null | undefined, time: number) {
  const territory = new Territory(domain.id, value);
  const offences = spell?.offences.filter(({ until }) => until > time) ?? [];
  if (offences.length > 0) territory.spell = { ...spell, offences };
  for (const block of blocksFor(offences, value.includes('/') ? value : null).keys())
    territory.blocks.set(block, 'auto');
  return territory;
}

/** The scorer and the block rules without the collector or a database, for weeks of traffic in a second. */
export function playInMemory(visits: SimulatedVisit[], directory = createNetworkDirectory()) {
  const history = new History();
  const spells = new Map<string, Spell | null>();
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
    const value = territoryOf(ip, network);
    const territory = loadTerritory(value, spells.get(value), time);
    if (!ended) row.excluded = !row.url.includes('fbclid') && territory.isBlocked(ip);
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
      threshold: 70,
      startedAt: new Date(row.at),
      lastHitAt: new Date(time),
      pageViews: row.pages,
      converted: ended && row.converted,
      durationSec: ended ? row.seconds : null,
      interactions: ended ? row.interactions : null,
      evidence: { hasDeviceId: true, traits, timeZone, left: ended, findings: row.automated ? WEBDRIVER : [] },
      fake,
      causedBlock,
    };
    const assessment = assess(history, visit, { keys: keysOf(visit), allowed: false, unroutable: false });
    Object.assign(row, assessment.verdict, { causedBlock: enforce(territory, visit, assessment) });
    spells.set(value, territory.spell);
  }
  return rows;
}
