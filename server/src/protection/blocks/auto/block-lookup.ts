import { covers } from '@clickweir/contract';
import { groupBy, sortBy, uniqBy } from 'lodash-es';
import { DomainMap } from '../../../accounts/domains/domain-map';
import type { Store } from '../../../core/db/store';
import { neighbourhoodOf } from '../../scoring/address';
import { lastAddressOf, widestAround } from '../../traffic/coverage';
import { allowlistEntries, blocks, type BlockRow, type ListedValue } from '../model';
import { blockPeriods, type BlockPeriodRow } from './block-periods';
import { BlockScope } from './block-scope';

/** One device at one address, at the time of one hit. */
export interface BlockKeys {
  domainId: string;
  ip: string;
  deviceFingerprint: string;
  /** The address, or the range within which its blocks merge. */
  scope: string;
  at: Date;
}

export interface BlockRows {
  blocks: BlockRow[];
  allowlist: ListedValue[];
  periods: BlockPeriodRow[];
}

/** The blocks and allowlist entries that apply to one visitor. */
export interface Blocking {
  scope: BlockScope;
  /** Its address or its device is on the allowlist. */
  allowed: boolean;
  deviceBlocked: boolean;
}

// No range is wider than this, so those around an address lie close together in their index.
const NEIGHBOURHOOD = widestAround('wanted.network');
const OVERLAPPING_RANGE = `kind = 'range' and blocks.network && wanted.network
  and blocks.network between ${NEIGHBOURHOOD} and ${lastAddressOf(NEIGHBOURHOOD)}`;
const ALLOWS = 'allowlist_entries.value = wanted.value or allowlist_entries.network && wanted.network';
const UNDER_WAY = 'block_periods.scope = wanted.scope and block_periods.ends_at > wanted.ends_at';

export async function findBlockRows(store: Store, keys: BlockKeys[]): Promise<BlockRows> {
  const values = keys.flatMap(({ domainId, ip, deviceFingerprint }) => [
    { domainId, value: ip },
    { domainId, value: deviceFingerprint },
  ]);
  const networks = keys.map(({ domainId, scope }) => ({ domainId, network: scope }));
  const entries = keys.map(({ domainId, scope, deviceFingerprint }) => ({
    domainId,
    network: scope,
    value: deviceFingerprint,
  }));
  const scopes = keys.map(({ domainId, scope, at }) => ({ domainId, scope: scope, endsAt: at }));
  const [exact, ranges, allowlist, periods] = await Promise.all([
    store.find(blocks, values),
    store.find(blocks, networks, OVERLAPPING_RANGE),
    store.find(allowlistEntries, entries, ALLOWS),
    store.find(blockPeriods, scopes, UNDER_WAY),
  ]);
  return { blocks: [...exact, ...ranges].filter(({ syncState }) => syncState !== 'removing'), allowlist, periods };
}

/** Rows by their domain and their device, or the /24 or /64 that they lie in. */
function byNeighbourhood<Row extends ListedValue>(rows: Row[]): Map<string, Row[]> {
  const placeOf = ({ kind, value }: Row): string =>
    kind === 'device' ? value : neighbourhoodOf(value.replace(/\/.*/, ''));
  return new Map(Object.entries(groupBy(uniqBy(rows, 'id'), (row) => row.domainId + placeOf(row))));
}

/** The blocks, allowlist entries and block periods that were found for one batch. */
export class BlockLookup {
  private readonly blocks: Map<string, BlockRow[]>;
  private readonly allowlist: Map<string, ListedValue[]>;
  private readonly periods: DomainMap<string, BlockPeriodRow>;
  private readonly scopes = new DomainMap<string, BlockScope>();

  constructor(found: BlockRows[]) {
    this.blocks = byNeighbourhood(found.flatMap((rows) => rows.blocks));
    this.allowlist = byNeighbourhood(found.flatMap((rows) => rows.allowlist));
    const periods = found.flatMap((rows) => rows.periods);
    // PostgreSQL writes a single IPv4 address as a /32. An IPv6 scope is always a /64.
    this.periods = DomainMap.of(sortBy(periods, 'startedAt'), ({ scope }) => scope.replace('/32', ''));
  }

  /** Visitors in one scope get the same object, so each sees the blocks that the ones before it caused. */
  around(keys: BlockKeys): Blocking {
    const { domainId, ip, deviceFingerprint } = keys;
    const scope = this.scopes.get(domainId, keys.scope) ?? this.scopes.set(domainId, keys.scope, this.openScope(keys));
    const device = domainId + deviceFingerprint;
    return { scope, allowed: this.allowlist.has(device) || scope.allows(ip), deviceBlocked: this.blocks.has(device) };
  }

  private openScope({ domainId, ip, scope }: BlockKeys): BlockScope {
    const overlapping = <Row extends ListedValue>(rows: Map<string, Row[]>): Row[] => {
      const near = rows.size > 0 ? rows.get(domainId + neighbourhoodOf(ip)) : undefined;
      return near?.filter(({ value }) => covers(value, scope) || covers(scope, value)) ?? [];
    };
    return new BlockScope(domainId, scope, {
      blocks: overlapping(this.blocks),
      allowed: overlapping(this.allowlist).map(({ value }) => value),
      period: this.periods.get(domainId, scope),
    });
  }
}
