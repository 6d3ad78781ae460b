import type { BlockSource } from '@clickweir/contract';
import type { Lookup } from '../../scoring/lookup';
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
interface Entry {
  domainId: string;
  ip: string;
  device: string;
  territory: Territory;
  deviceAllowed: boolean;
  deviceBlocked: boolean;
}

const ENTRIES = `unnest($entryDomains::uuid[], $ips::text[], $devices::text[], $territories::cidr[])
  with ordinality as e(domain_id, ip, device, territory, place)`;
const IS_LIVE = `b.sync_state <> 'removing' and (b.expires_at is null or b.expires_at > $now::timestamptz)`;
// No range is wider than this, so those around an address lie close together in their index.
const NEIGHBOURHOOD = `set_masklen(e.territory, case family(e.territory) when 4 then 24 else 64 end)`;

const EXACT_BLOCKS = `
  select e.place, json_build_array(b.value, b.source) as found
    from (select place, domain_id, unnest(array[ip, device]) as value from ${ENTRIES}) e
    join blocks b on b.domain_id = e.domain_id and b.value = e.value and ${IS_LIVE}`;
const RANGE_BLOCKS = `
  select e.place, json_build_array(b.value, b.source) as found from ${ENTRIES}
    join blocks b on b.domain_id = e.domain_id and b.kind = 'range' and b.network && e.territory and ${IS_LIVE}
     and b.network between ${NEIGHBOURHOOD} and host(broadcast(${NEIGHBOURHOOD}))::inet`;
const ALLOWED = `
  select e.place, to_json(a.value) as found from ${ENTRIES}
    join allowlist_entries a on a.domain_id = e.domain_id and (a.value = e.device or a.network && e.territory)`;
const SPELLS = `
  select e.place, json_build_object('startedAt', extract(epoch from s.started_at) * 1000, 'heldOut', s.held_out,
         'repeats', s.repeats, 'repeatDays', s.repeat_days, 'returns', s.returns, 'offences', s.offences) as found
    from ${ENTRIES}
    join block_spells s on s.domain_id = e.domain_id and s.territory = e.territory and s.ends_at > $now::timestamptz`;

function nameOf({ domain, ip, deviceFingerprint }: Caller): string {
  return domain.id + deviceFingerprint + ip;
}

/** The blocks, the allowlist entries and the offences that concern one batch's callers. */
export class Docket {
  private readonly territories = new Map<string, Territory>();
  private readonly entries = new Map<string, Entry>();

  constructor(callers: Caller[]) {
    for (const caller of callers) {
      if (this.entries.has(nameOf(caller))) continue;
      const { domain, ip, deviceFingerprint: device } = caller;
      const value = territoryOf(ip, caller.network);
      const territory = this.territories.get(domain.id + value) ?? new Territory(domain.id, value);
      this.territories.set(domain.id + value, territory);
      this.entries.set(nameOf(caller), {
        domainId: domain.id,
        ip,
        device,
        territory,
        deviceAllowed: false,
        deviceBlocked: false,
      });
    }
  }

  lookups(now: Date): Lookup[] {
    const entries = [...this.entries.values()];
    const bind = {
      entryDomains: entries.map(({ domainId }) => domainId),
      ips: entries.map(({ ip }) => ip),
      devices: entries.map(({ device }) => device),
      territories: entries.map(({ territory }) => territory.value),
      now,
    };
    const lookup = (sql: string, take: (entry: Entry, found: never) => void): Lookup => ({
      sql,
      bind,
      take: (index, found) => take(entries[index] as Entry, found as never),
    });
    return [
      lookup(`${EXACT_BLOCKS} union all ${RANGE_BLOCKS}`, (entry, [value, source]: [string, BlockSource]) => {
        if (value === entry.device) entry.deviceBlocked = true;
        else entry.territory.blocks.set(value, source);
      }),
      lookup(ALLOWED, (entry, value: string) => {
        if (value === entry.device) entry.deviceAllowed = true;
        else if (!entry.territory.allowed.includes(value)) entry.territory.allowed.push(value);
      }),
      lookup(SPELLS, ({ territory }, spell: Spell) => {
        if (spell.startedAt < (territory.spell?.startedAt ?? 0)) return;
        territory.spell = { ...spell, offences: spell.offences.filter(({ until }) => until > now.getTime()) };
      }),
    ];
  }

  standingOf(caller: Caller): Standing {
    const { territory, ip, deviceAllowed, deviceBlocked } = this.entryOf(caller);
    const allowed = deviceAllowed || territory.allows(ip);
    return { allowed, deviceBlocked: !allowed && deviceBlocked, underBlock: !allowed && territory.isBlocked(ip) };
  }

  territoryOf(caller: Caller): Territory {
    return this.entryOf(caller).territory;
  }

  changedTerritories(): Territory[] {
    return [...this.territories.values()].filter(({ spellChanged }) => spellChanged);
  }

  private entryOf(caller: Caller): Entry {
    const entry = this.entries.get(nameOf(caller));
    if (!entry) throw new Error('The standing of this caller was not asked for.');
    return entry;
  }
}
