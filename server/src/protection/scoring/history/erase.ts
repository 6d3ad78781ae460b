import type { Transaction } from 'sequelize';
import { execute } from '../../../core/db/sql';
import type { Parts } from '../../../core/dependencies';
import { lineOf } from '../address';
import { trailKey } from './keys';

interface Erased {
  domainId: string;
  ip: string;
  deviceFingerprint: string;
}

/** Removes what can be traced to a visitor. Marks in wider trails stay: their tags are too short to name anyone. */
export async function eraseHistory({ db }: Parts, visitor: Erased, transaction: Transaction): Promise<void> {
  const { domainId, ip, deviceFingerprint } = visitor;
  const keys = [trailKey(domainId, 'address', lineOf(ip)), trailKey(domainId, 'device', deviceFingerprint)];
  const trails = 'delete from trails where domain_id = $domainId and key = any($keys::bigint[])';
  await execute(db, trails, { domainId, keys }, transaction);
  const spells = 'delete from block_spells where domain_id = $domainId and territory >>= $ip::inet';
  await execute(db, spells, { domainId, ip }, transaction);
  const periods =
    'delete from exclusion_periods where domain_id = $domainId and network = $ip::cidr and ended_at is not null';
  await execute(db, periods, { domainId, ip }, transaction);
}
