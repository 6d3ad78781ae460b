import type { Transaction } from 'sequelize';
import { runLookups } from '../../db/lookups';
import { execute, select } from '../../db/sql';
import type { Parts } from '../../parts';
import { lineOf } from '../../scoring/address';
import { rentedRangeOf, trailKey } from '../../scoring/history/keys';
import { HistoryStore } from '../../scoring/history/store';
import { toSeconds } from '../../scoring/history/trail';
import type { BlockRow } from '../model';

const MOST_VISITORS = 1000;

/** Clears the clicks behind a block that the user lifts, so that the next ordinary one does not bring it back. */
export async function forgive(parts: Parts, block: BlockRow, transaction: Transaction): Promise<void> {
  const { domainId, value } = block;
  const now = parts.clock.now();
  const offenders = await select<{ ip: string; device: string }>(
    parts.db,
    `select host(ip) as ip, device_fingerprint as device from visitors
      where domain_id = $domainId and ip <<= $value::inet and fake_clicks > 0
      order by last_seen desc limit ${MOST_VISITORS}`,
    { domainId, value },
    transaction,
  );
  const [firstAddress = value] = value.split('/');
  const addresses = [...offenders.map(({ ip }) => ip), firstAddress];
  const keys = [
    ...addresses.map((ip) => trailKey(domainId, 'address', lineOf(ip))),
    ...offenders.map(({ device }) => trailKey(domainId, 'device', device)),
    ...(block.kind === 'range' ? [trailKey(domainId, 'range', rentedRangeOf(firstAddress))] : []),
  ];

  const store = new HistoryStore(parts);
  const history = store.want(domainId, keys);
  await runLookups(parts, [store.lookup()], transaction);
  for (const key of keys) Object.assign(history.edit(key), { marks: [], forgivenAt: toSeconds(now) });
  await store.save(transaction);

  await execute(
    parts.db,
    `update block_spells set ends_at = $now, offences = '[]'
      where domain_id = $domainId and territory && $value::inet and ends_at > $now`,
    { domainId, value, now },
    transaction,
  );
}
