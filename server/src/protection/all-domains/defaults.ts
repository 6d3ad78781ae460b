import { MAX_DEFAULT_ENTRIES, type Defaults, type DefaultSettings, type ListEntry } from '@clickweir/contract';
import { filter, isEqual, pick, reject, some, sortBy } from 'lodash-es';
import type { Sequelize, Transaction } from 'sequelize';
import { domains, type DomainRow } from '../../accounts/domains/model';
import { updateDomain } from '../../accounts/domains/update';
import { personActor } from '../../accounts/users/actor';
import { users, withAccountLock } from '../../accounts/users/model';
import { column } from '../../core/db/column';
import { defineModel } from '../../core/db/model';
import type { Dependencies } from '../../core/dependencies';
import { ApiError } from '../../core/http/problem';
import { requestSync } from '../blocks/request-sync';
import { holds } from '../blocks/values';
import { addressOf, LISTS } from './lists';

/** What an owner's new domains start with. */
const domainDefaults = defineModel('domain_defaults', {
  userId: column.uuid.key(),
  settings: column.jsonb.of<DefaultSettings>(),
  entries: column.jsonb.of<ListEntry[]>(),
});

export async function readDefaults(db: Sequelize, userId: string, transaction?: Transaction): Promise<Defaults> {
  const stored = await domainDefaults(db).findByPk(userId, { raw: true, transaction });
  if (stored) return { ...stored.settings, entries: stored.entries };
  return { ...pick(domains(db).build().get(), 'autoBlock', 'fraudThreshold', 'blockDays', 'rules'), entries: [] };
}

export function changeDefaults(
  { db }: Dependencies,
  userId: string,
  change: (saved: Defaults) => Partial<Defaults>,
): Promise<{ defaults: Defaults; isChanged: boolean }> {
  return withAccountLock(db, userId, async (transaction) => {
    const saved = await readDefaults(db, userId, transaction);
    const defaults = { ...saved, ...change(saved) };
    const { entries, ...settings } = defaults;
    await domainDefaults(db).upsert({ userId, settings, entries }, { transaction });
    return { defaults, isChanged: !isEqual(defaults, saved) };
  });
}

/** As on a domain, the allowlist wins: allowing drops the blocks inside, and what it overlaps cannot be blocked. */
export function withEntry({ entries }: Defaults, entry: ListEntry): Pick<Defaults, 'entries'> {
  const { list, value } = entry;
  if (some(entries, { list, value })) return { entries };
  const covers = (outer: ListEntry, inner: ListEntry): boolean => holds(addressOf(outer.value), addressOf(inner.value));
  const allowed = filter(entries, { list: 'allowlist' });
  if (list === 'blocks' && allowed.some((other) => covers(other, entry) || covers(entry, other))) {
    throw new ApiError('allowlisted');
  }
  const kept = reject(entries, (other) => list === 'allowlist' && other.list === 'blocks' && covers(entry, other));
  if (kept.length >= MAX_DEFAULT_ENTRIES) {
    throw new ApiError('defaults_full', { detail: `The defaults hold at most ${MAX_DEFAULT_ENTRIES} entries.` });
  }
  return { entries: [...kept, entry] };
}

export function withoutEntry({ entries }: Defaults, { list, value }: ListEntry): Pick<Defaults, 'entries'> {
  return { entries: reject(entries, { list, value }) };
}

export async function startFromDefaults(
  deps: Dependencies,
  domain: DomainRow,
  transaction: Transaction,
): Promise<void> {
  const { db } = deps;
  const stored = await domainDefaults(db).findByPk(domain.userId, { raw: true, transaction });
  if (!stored) return;
  const actor = personActor(await users(db).findByPk(domain.userId, { raw: true, rejectOnEmpty: true, transaction }));
  await updateDomain(deps, { actor, domain, transaction }, stored.settings);

  // The allowlist comes last, so that a blocked range is split around it instead of being refused.
  const target = { actor, domain, transaction, obstacle: 'not_connected' } as const;
  for (const entry of sortBy(stored.entries, ({ list }) => list === 'allowlist')) {
    await LISTS[entry.list].add(deps, target, { ...entry, split: true }).catch((error: unknown) => {
      // An address may have become a proxy's since it was saved. That must not keep the domain from being added.
      if (!(error instanceof ApiError && error.problem.code === 'invalid_input')) throw error;
    });
  }
  await requestSync(deps, [domain.id], transaction);
}
