/** Some records belong to an address, a range or a device, which an erased visitor may share with others. */
import type { Sequelize, Transaction } from 'sequelize';
import { execute } from '../../core/db/sql';
import { lineOf } from '../scoring/address';
import { historyKey } from '../scoring/history/keys';
import { liesIn } from '../traffic/coverage';
import type { VisitorRow } from '../traffic/model';

const noVisitor = (condition: string): string =>
  `not exists (select from visitors where domain_id = $domainId and ${condition})`;
const nobodyIn = (network: string): string => noVisitor(liesIn(network));

// An offence from before consent names the anonymous visitor, so its session has to tell whose it is.
const OTHERS_OFFENCES = `
  from json_array_elements(offences) offence
 where offence ->> 'visitorId' <> $id::uuid::text
   and not exists (select from sessions
                    where domain_id = $domainId and id = (offence ->> 'sessionId')::uuid and visitor_id = $id::uuid)`;

const STATEMENTS = [
  `delete from click_histories where domain_id = $domainId and key = $addressKey and ${nobodyIn('$line::cidr')}`,
  `delete from click_histories
    where domain_id = $domainId and key = $deviceKey and ${noVisitor('device_fingerprint = $deviceFingerprint')}`,
  `delete from block_periods
    where domain_id = $domainId and scope >>= $ip::inet and not exists (select ${OTHERS_OFFENCES})
      and (json_array_length(offences) > 0 or ${nobodyIn('scope')})`,
  `update block_periods set offences = coalesce((select json_agg(offence) ${OTHERS_OFFENCES}), '[]')
    where domain_id = $domainId and scope >>= $ip::inet`,
  `delete from exclusion_periods
    where domain_id = $domainId and network >>= $ip::inet and ended_at is not null and ${nobodyIn('network')}`,
  `update blocks
      set visitor_id = (select (offence ->> 'visitorId')::uuid from block_periods, json_array_elements(offences) offence
                         where domain_id = $domainId and scope >>= $ip::inet and (offence ->> 'ip')::inet <<= network limit 1)
    where domain_id = $domainId and visitor_id = $id`,
];

/** Takes out the visitor's part, and deletes what is nobody else's. Its own row is gone by now, and its sessions not yet. */
export async function eraseFromSharedRecords(
  db: Sequelize,
  { domainId, id, ip, deviceFingerprint }: VisitorRow,
  transaction: Transaction,
): Promise<void> {
  const line = lineOf(ip);
  const addressKey = historyKey(domainId, 'address', line);
  const deviceKey = historyKey(domainId, 'device', deviceFingerprint);
  const bind = { domainId, id, ip, line, deviceFingerprint, addressKey, deviceKey };
  for (const statement of STATEMENTS) await execute(db, statement, bind, transaction);
}
