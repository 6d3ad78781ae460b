import { covers } from '@clickweir/contract';
import { difference, map, uniq } from 'lodash-es';
import { select } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import { coveringBlocks } from '../traffic/coverage';
import type { Offence } from './auto/offences';
import { findLiveBlocks, type LockedDomain } from './change-blocks';
import { splitRanges } from './split-range';
import { unblock } from './unblock';

/** The addresses near these whose blocks rest on the clicks of a device that is not allowed. */
async function findOtherOffenders({ db, clock }: Dependencies, locked: LockedDomain, ips: string[]): Promise<string[]> {
  const { domain, transaction } = locked;
  const records = await select<{ offences: Offence[] }>(
    db,
    'select offences from block_periods where domain_id = $domainId and scope >>= any($ips::inet[]) and ends_at > $now',
    { domainId: domain.id, ips, now: clock.now() },
    transaction,
  );
  const offences = records.flatMap((record) => record.offences).filter(({ until }) => until > clock.now().getTime());
  const allowed = await select<{ id: string }>(
    db,
    `select id from visitors where domain_id = $domainId and id = any($ids::uuid[])
        and device_fingerprint in (select value from allowlist_entries where domain_id = $domainId)`,
    { domainId: domain.id, ids: map(offences, 'visitorId') },
    transaction,
  );
  const allowedIds = new Set(map(allowed, 'id'));
  return offences.filter(({ visitorId }) => !allowedIds.has(visitorId)).map(({ ip }) => ip);
}

/** Lifts the auto blocks that a newly allowed device's clicks caused. What other devices earned too stays blocked. */
export async function liftBlocksCausedBy(deps: Dependencies, locked: LockedDomain, device: string): Promise<void> {
  const blocked = await select<{ id: string; ip: string }>(
    deps.db,
    coveringBlocks('blocks.id, host(ip) as ip', "device_fingerprint = $device and fake_clicks > 0 and source = 'auto'"),
    { domainId: locked.domain.id, device },
    locked.transaction,
  );
  const ips = uniq(map(blocked, 'ip'));
  const others = await findOtherOffenders(deps, locked, ips);

  for (const block of await findLiveBlocks(deps, locked, { id: map(blocked, 'id') })) {
    const isInside = (ip: string): boolean => covers(block.value, ip);
    // An IPv6 address changes daily, so it is not worth the 64 slots that cutting it out would take.
    const itsAlone = difference(ips, others).filter((ip) => isInside(ip) && !ip.includes(':'));
    if (!others.some(isInside)) await unblock(deps, locked, [block]);
    else if (itsAlone.length > 0) await splitRanges(deps, locked, [block], itsAlone);
  }
}
