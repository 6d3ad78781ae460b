import type { Transaction } from 'sequelize';
import { execute } from '../../../core/db/sql';
import type { Dependencies } from '../../../core/dependencies';
import { lineOf } from '../address';
import { historyKey } from './keys';

interface Erased {
  domainId: string;
  ip: string;
  deviceFingerprint: string;
}

/** Removes what can be traced to a visitor. Records in wider click histories stay: their tags are too short to name anyone. */
export async function eraseHistory({ db }: Dependencies, visitor: Erased, transaction: Transaction): Promise<void> {
  const { domainId, ip, deviceFingerprint } = visitor;
  const keys = [historyKey(domainId, 'address', lineOf(ip)), historyKey(domainId, 'device', deviceFingerprint)];
  const histories = 'delete from click_histories where domain_id = $domainId and key = any($keys::bigint[])';
  await execute(db, histories, { domainId, keys }, transaction);
  const blockPeriods = 'delete from block_periods where domain_id = $domainId and scope >>= $ip::inet';
  await execute(db, blockPeriods, { domainId, ip }, transaction);
  const periods =
    'delete from exclusion_periods where domain_id = $domainId and network = $ip::cidr and ended_at is not null';
  await execute(db, periods, { domainId, ip }, transaction);
}
