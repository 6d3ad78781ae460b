import type { Transaction } from 'sequelize';
import { execute } from '../../db/sql';
import type { Parts } from '../../parts';
import type { Lookup } from '../lookup';
import { History } from './history';
import { NORM_KEY } from './keys';
import type { Norm } from './norm';
import { packTrail, toSeconds, unpackTrail, type PackedTrail } from './trail';

/** Loads and saves the histories of a batch's domains. Its user holds their locks. */
export class HistoryStore {
  private readonly domains = new Map<string, { history: History; wanted: Set<number> }>();

  constructor(private readonly parts: Parts) {}

  /** Says, before the lookup, which trails will be needed. */
  want(domainId: string, keys: number[]): void {
    const domain = this.domains.get(domainId) ?? { history: new History(), wanted: new Set([NORM_KEY]) };
    this.domains.set(domainId, domain);
    for (const key of keys) domain.wanted.add(key);
  }

  historyOf(domainId: string): History {
    const domain = this.domains.get(domainId);
    if (!domain) throw new Error('The history of this domain was not asked for.');
    return domain.history;
  }

  lookup(): Lookup {
    const trailDomains: string[] = [];
    const trailKeys: number[] = [];
    for (const [domainId, { wanted }] of this.domains) {
      for (const key of wanted) {
        trailDomains.push(domainId);
        trailKeys.push(key);
      }
    }
    const now = toSeconds(this.parts.clock.now());
    return {
      sql: `select k.place, t.state as found
              from unnest($trailDomains::uuid[], $trailKeys::bigint[]) with ordinality as k(domain_id, key, place)
              join trails t on t.domain_id = k.domain_id and t.key = k.key`,
      bind: { trailDomains, trailKeys },
      take: (index, state) => {
        const history = this.historyOf(trailDomains[index] ?? '');
        const key = trailKeys[index] ?? NORM_KEY;
        if (key === NORM_KEY) history.norm = state as Norm;
        else history.trails.set(key, unpackTrail(state as PackedTrail, now));
      },
    };
  }

  async save(transaction: Transaction): Promise<void> {
    const [domainIds, keys, states]: [string[], number[], object[]] = [[], [], []];
    for (const [domainId, { history, wanted }] of this.domains) {
      const add = (key: number, state: object): void => {
        domainIds.push(domainId);
        keys.push(key);
        states.push(state);
      };
      if (history.normChanged) add(NORM_KEY, history.norm);
      // A trail that was not loaded must not replace the stored one.
      for (const key of history.changed) if (wanted.has(key)) add(key, packTrail(history.edit(key)));
    }
    if (keys.length === 0) return;
    await execute(
      this.parts.db,
      `insert into trails (domain_id, key, state, touched_at)
       select domain_id, key, state, $now::timestamptz
         from rows from (unnest($domainIds::uuid[]), unnest($keys::bigint[]), json_array_elements($states::json))
              as t(domain_id, key, state)
           on conflict (domain_id, key) do update set state = excluded.state, touched_at = excluded.touched_at`,
      { domainIds, keys, states: JSON.stringify(states), now: this.parts.clock.now() },
      transaction,
    );
  }
}
