import type { BlockValue } from '@clickweir/contract';
import { map, uniq } from 'lodash-es';
import { execute, select } from '../../../core/db/sql';
import type { Dependencies } from '../../../core/dependencies';
import { lineOf } from '../../scoring/address';
import { rentedRangeOf, historyKey } from '../../scoring/history/keys';
import { forgiveClicks } from '../../scoring/history/store';
import { lastAddressOf, liesIn, widestAround } from '../../traffic/coverage';
import type { LockedDomain } from '../change-blocks';

const MOST_VISITORS = 10_000;
const OTHER_OFFENCES = `from json_array_elements(offences) offence
  where not (offence ->> 'ip')::inet <<= any($values::inet[])`;

// Here and below, each value is looked up through an index. A join would compare it with each of the domain's rows.
const OVERLAPPING_SCOPES = `
  select set_masklen(area, bits)
    from unnest($values::inet[]::cidr[]) area, generate_series(masklen(${widestAround('area')}), masklen(area)) bits
  union all
  select scope from unnest($values::inet[]) area,
         lateral (select scope from block_periods where domain_id = $domainId and scope between area and ${lastAddressOf('area')}
                   order by scope offset 0) inside`;

/** Clears the clicks behind blocks that the user lifts, so that the next ordinary one does not bring them back. */
export async function forgive(
  deps: Dependencies,
  { domain, transaction }: LockedDomain,
  lifted: BlockValue[],
): Promise<void> {
  const [domainId, values, now] = [domain.id, map(lifted, 'value'), deps.clock.now()];
  const offenders = await select<{ ip: string; device: string }>(
    deps.db,
    `select host(ip) as ip, device_fingerprint as device
       from unnest($values::inet[]) area,
            lateral (select * from visitors where domain_id = $domainId and ${liesIn('area')} order by ip offset 0) visitors
      where fake_clicks > 0 order by last_seen desc limit ${MOST_VISITORS}`,
    { domainId, values },
    transaction,
  );
  const firstAddressOf = ({ value }: BlockValue): string => value.replace(/\/.*/, '');
  const ranges = lifted.filter(({ kind }) => kind === 'range');
  const keys = uniq([
    ...[...map(offenders, 'ip'), ...lifted.map(firstAddressOf)].map((ip) =>
      historyKey(domainId, 'address', lineOf(ip)),
    ),
    ...offenders.map(({ device }) => historyKey(domainId, 'device', device)),
    ...ranges.map((range) => historyKey(domainId, 'range', rentedRangeOf(firstAddressOf(range)))),
  ]);

  await forgiveClicks(deps, domainId, keys, transaction);

  // A neighbour in the same range keeps its own offences.
  await execute(
    deps.db,
    `update block_periods
        set offences = coalesce((select json_agg(offence) ${OTHER_OFFENCES}), '[]'),
            ends_at = case when exists (select ${OTHER_OFFENCES}) then ends_at else $now end
      where domain_id = $domainId and scope = any(array(${OVERLAPPING_SCOPES})) and ends_at > $now`,
    { domainId, values, now },
    transaction,
  );
}
