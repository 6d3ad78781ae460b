import type { BlockSource } from '@clickweir/contract';
import type { Transaction } from 'sequelize';
import type { Parts } from '../../parts';
import type { Assessment } from '../../scoring/assess';
import type { Lookup } from '../../scoring/lookup';
import { isEngaged } from '../../scoring/outcome';
import type { Caller, Visit } from '../../scoring/visit';
import { saveTerritories } from './save';
import { isHeldOut, isSharedAddress, offenceOf, paceOf, territoryOf } from './sentence';
import { Territory, type Spell, type Standing } from './territory';

const TERRITORIES = `unnest($territoryDomains::uuid[], $territories::cidr[]) with ordinality as t(domain_id, network, place)`;
const VALUES = `unnest($valueDomains::uuid[], $values::text[]) with ordinality as v(domain_id, value, place)`;
// No range is wider than this, so those around an address lie close together in their index.
const NEIGHBOURHOOD = `set_masklen(t.network, case family(t.network) when 4 then 24 else 64 end)`;

/** The blocks, the allowlist and the offences that concern one batch of hits. */
export class Enforcement {
  private readonly now: number;
  private readonly territories = new Map<string, Territory>();
  /** Each of the batch's addresses with its territory, and each of its devices. */
  private readonly values = new Map<string, { domainId: string; value: string; territory?: Territory }>();
  private readonly blockedDevices = new Set<string>();
  private readonly allowedDevices = new Set<string>();

  constructor(
    private readonly parts: Parts,
    callers: Caller[],
  ) {
    this.now = parts.clock.now().getTime();
    for (const { domain, ip, network, deviceFingerprint } of callers) {
      const { id: domainId } = domain;
      this.values.set(domainId + deviceFingerprint, { domainId, value: deviceFingerprint });
      if (this.values.has(domainId + ip)) continue;
      const value = territoryOf(ip, network);
      const territory = this.territories.get(domainId + value) ?? new Territory(domainId, value);
      this.territories.set(domainId + value, territory);
      this.values.set(domainId + ip, { domainId, value: ip, territory });
    }
  }

  lookups(): Lookup[] {
    const territories = [...this.territories.values()];
    const values = [...this.values.values()];
    const bind = {
      territoryDomains: territories.map(({ domainId }) => domainId),
      territories: territories.map(({ value }) => value),
      valueDomains: values.map(({ domainId }) => domainId),
      values: values.map(({ value }) => value),
      now: new Date(this.now),
    };
    const isLive = `b.sync_state <> 'removing' and (b.expires_at is null or b.expires_at > $now::timestamptz)`;
    const nameOf = (index: number): string => `${values[index]?.domainId}${values[index]?.value}`;
    return [
      {
        sql: `select v.place, to_json(b.source) as found from ${VALUES}
                join blocks b on b.domain_id = v.domain_id and b.value = v.value and ${isLive}`,
        bind,
        take: (index, source) => {
          const sought = values[index];
          if (sought?.territory) sought.territory.blocks.set(sought.value, source as BlockSource);
          else this.blockedDevices.add(nameOf(index));
        },
      },
      {
        sql: `select t.place, json_build_array(b.value, b.source) as found from ${TERRITORIES}
                join blocks b on b.domain_id = t.domain_id and b.kind = 'range' and b.network && t.network and ${isLive}
                 and b.network between ${NEIGHBOURHOOD} and host(broadcast(${NEIGHBOURHOOD}))::inet`,
        bind,
        take: (index, block) => territories[index]?.blocks.set(...(block as [string, BlockSource])),
      },
      {
        sql: `select v.place, 'true'::json as found from ${VALUES}
                join allowlist_entries a on a.domain_id = v.domain_id and a.value = v.value and a.kind = 'device'`,
        bind,
        take: (index) => this.allowedDevices.add(nameOf(index)),
      },
      {
        sql: `select t.place, to_json(a.value) as found from ${TERRITORIES}
                join allowlist_entries a on a.domain_id = t.domain_id and a.network && t.network`,
        bind,
        take: (index, value) => territories[index]?.allowed.push(value as string),
      },
      {
        sql: `select t.place, json_build_object('startedAt', extract(epoch from s.started_at) * 1000,
                     'heldOut', s.held_out, 'repeats', s.repeats, 'repeatDays', s.repeat_days, 'returns', s.returns,
                     'offences', s.offences) as found from ${TERRITORIES}
                join block_spells s on s.domain_id = t.domain_id and s.territory = t.network
                 and s.ends_at > $now::timestamptz`,
        bind,
        take: (index, found) => {
          const [territory, spell] = [territories[index], found as Spell];
          if (!territory || spell.startedAt < (territory.spell?.startedAt ?? 0)) return;
          territory.spell = { ...spell, offences: spell.offences.filter(({ until }) => until > this.now) };
        },
      },
    ];
  }

  standingOf(caller: Caller): Standing {
    const territory = this.territoryOf(caller);
    const device = caller.domain.id + caller.deviceFingerprint;
    const allowed = this.allowedDevices.has(device) || territory.allows(caller.ip);
    return {
      allowed,
      deviceBlocked: !allowed && this.blockedDevices.has(device),
      underBlock: !allowed && territory.isBlocked(caller.ip),
    };
  }

  /** Acts on a new verdict, and tells whether this click is the one that got its address blocked. */
  apply(visit: Visit, assessment: Assessment): boolean {
    const { domain, ip } = visit;
    const { evidence, verdict, isNewClick } = assessment;
    const territory = this.territoryOf(visit);
    const isBystander = isEngaged(evidence.own.outcome) && verdict.riskScore < visit.threshold;
    if (isBystander && territory.hasLongBlock(ip) && isSharedAddress(assessment)) territory.shorten(ip, this.now);

    const heldOut = isHeldOut(domain, territory.value);
    const wouldBeExcluded = heldOut && territory.wouldBlock(ip);
    // Exclusions are Google's alone, so they would have prevented no other platform's click.
    if (wouldBeExcluded && isNewClick && visit.platform === 'google') territory.countReturn();

    if (!verdict.fake || visit.evidence.framed) {
      if (visit.fake) territory.withdraw(visit.id, ip);
      return false;
    }
    if (visit.fake) return visit.causedBlock;
    if (!domain.autoBlock || wouldBeExcluded || territory.isBlocked(ip, 'manual')) return false;

    const wasBlocked = territory.isBlocked(ip);
    const offence = offenceOf(visit, assessment);
    // An offender who was blocked before the holdout began stays blocked.
    const opening = { heldOut: heldOut && (territory.spell?.heldOut ?? !wasBlocked), ...paceOf(evidence, offence) };
    territory.convict(offence, opening);
    return !wasBlocked && !opening.heldOut;
  }

  save(transaction: Transaction): Promise<void> {
    const changed = [...this.territories.values()].filter(({ spellChanged }) => spellChanged);
    return saveTerritories(this.parts, changed, transaction);
  }

  private territoryOf({ domain, ip }: Caller): Territory {
    const territory = this.values.get(domain.id + ip)?.territory;
    if (!territory) throw new Error('The standing of this address was not asked for.');
    return territory;
  }
}
