import type { BlockSource } from '@clickweir/contract';
import { defineLookup, type Lookup } from '../../db/lookups';
import { DomainMap } from '../../domains/domain-map';
import type { Caller } from '../../scoring/visit';
import { territoryOf } from './sentence';
import { Territory, type Spell } from './territory';

export interface Standing {
  /** The address or the device is on the allowlist, and then the other two are false. */
  allowed: boolean;
  deviceBlocked: boolean;
  /** An IP or range block covers the address. */
  underBlock: boolean;
}

/** One device at one address. */
export interface DocketEntry {
  domainId: string;
  ip: string;
  device: string;
  territory: Territory;
  /** The territory's address or range, in its first entry alone, so that it is looked up once. */
  area: string | null;
  deviceAllowed: boolean;
  deviceBlocked: boolean;
}

// No range is wider than this, so those around an address lie close together in their index.
const NEIGHBOURHOOD = `set_masklen(area, case family(area) when 4 then 24 else 64 end)`;
const COVERING_BLOCKS = [
  't.value = wanted.ip',
  't.value = wanted.device',
  `kind = 'range' and network && area and network between ${NEIGHBOURHOOD} and host(broadcast(${NEIGHBOURHOOD}))::inet`,
];

const findStanding = defineLookup<DocketEntry>('docket', { ip: 'text', device: 'text', area: 'cidr' }, [
  ...COVERING_BLOCKS.map((covers) => ({
    table: 'blocks',
    where: `${covers} and sync_state <> 'removing' and (expires_at is null or expires_at > $now::timestamptz)`,
    found: "json_build_array(value, source, sync_state = 'synced')",
    take(entry: DocketEntry, [value, source, isSynced]: [string, BlockSource, boolean]) {
      if (value === entry.device) entry.deviceBlocked = true;
      else entry.territory.blocks.set(value, source);
      if (isSynced) entry.territory.listed.push(value);
    },
  })),
  {
    table: 'allowlist_entries',
    where: '(value = wanted.device or network && area)',
    found: 'to_json(value)',
    take(entry, value: string) {
      if (value === entry.device) entry.deviceAllowed = true;
      else if (!entry.territory.allowed.includes(value)) entry.territory.allowed.push(value);
    },
  },
  {
    table: 'block_spells',
    where: 'territory = area and ends_at > $now::timestamptz',
    found: `json_build_object('startedAt', extract(epoch from started_at) * 1000, 'heldOut', held_out,
      'repeats', repeats, 'repeatDays', repeat_days, 'returns', returns, 'offences', offences)`,
    take({ territory }, spell: Spell, now) {
      if (spell.startedAt < (territory.spell?.startedAt ?? 0)) return;
      territory.spell = { ...spell, offences: spell.offences.filter(({ until }) => until > now.getTime()) };
    },
  },
]);

export function standingOf({ territory, ip, deviceAllowed, deviceBlocked }: DocketEntry): Standing {
  const allowed = deviceAllowed || territory.allows(ip);
  return { allowed, deviceBlocked: !allowed && deviceBlocked, underBlock: !allowed && territory.isBlocked(ip) };
}

/** By any block, whatever the allowlist says. */
export function isCovered({ territory, ip, deviceBlocked }: DocketEntry): boolean {
  return deviceBlocked || territory.isBlocked(ip);
}

/** The blocks, the allowlist entries and the offences that concern one batch's callers. */
export class Docket {
  private readonly territories = new DomainMap<string, Territory>();
  private readonly unread: DocketEntry[] = [];

  /** The entry is filled in by the next lookup. */
  enter({ domain: { id: domainId }, ip, deviceFingerprint: device, network }: Caller): DocketEntry {
    const value = territoryOf(ip, network);
    const known = this.territories.get(domainId, value);
    const territory = known ?? this.territories.set(domainId, value, new Territory(domainId, value));
    const area = known ? null : value;
    const entry = { domainId, ip, device, territory, area, deviceAllowed: false, deviceBlocked: false };
    this.unread.push(entry);
    return entry;
  }

  lookup(): Lookup {
    return findStanding(this.unread.splice(0));
  }

  changedTerritories(): Territory[] {
    return this.territories.values().filter(({ spellChanged }) => spellChanged);
  }
}
