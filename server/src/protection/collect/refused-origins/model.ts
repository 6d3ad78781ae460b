import { intersection, map } from 'lodash-es';
import type { Transaction } from 'sequelize';
import { changeOfAll } from '../../../accounts/activity/changes';
import { recordActivity } from '../../../accounts/activity/record';
import { coversHost } from '../../../accounts/domains/hostname';
import { withDomainLock, type DomainRow } from '../../../accounts/domains/model';
import type { Actor } from '../../../accounts/users/actor';
import { DAY } from '../../../core/clock';
import { column } from '../../../core/db/column';
import { defineModel, type RowOf } from '../../../core/db/model';
import type { Dependencies } from '../../../core/dependencies';
import { mostCredible, type RefusedHost } from './ranking';

const KEPT_FOR = 14 * DAY;
const MAX_DISMISSED = 200;

const refusedOrigins = defineModel('refused_origins', {
  domainId: column.uuid.key(),
  hosts: column.jsonb.of<RefusedHost[]>(),
  /** Hostnames that the user does not want to hear of again, oldest first. */
  dismissed: column.texts,
});
type Refusals = Omit<RowOf<typeof refusedOrigins>, 'domainId'>;

async function readRefusals({ db }: Dependencies, domain: DomainRow, transaction?: Transaction): Promise<Refusals> {
  return (await refusedOrigins(db).findByPk(domain.id, { raw: true, transaction })) ?? { hosts: [], dismissed: [] };
}

/** Without those that have since been added or dismissed, or have gone quiet. */
function unanswered({ clock }: Dependencies, domain: DomainRow, { hosts, dismissed }: Refusals): RefusedHost[] {
  const since = clock.now().getTime() - KEPT_FOR;
  return hosts.filter(
    ({ hostname, lastAt }) => lastAt > since && !dismissed.includes(hostname) && !coversHost(domain, hostname),
  );
}

export async function readRefusedHosts(deps: Dependencies, domain: DomainRow): Promise<RefusedHost[]> {
  return unanswered(deps, domain, await readRefusals(deps, domain));
}

async function saveRefusals(
  deps: Dependencies,
  domain: DomainRow,
  refusals: Refusals,
  transaction: Transaction,
): Promise<void> {
  const hosts = mostCredible(unanswered(deps, domain, refusals));
  const dismissed = refusals.dismissed.slice(-MAX_DISMISSED);
  await refusedOrigins(deps.db).upsert({ domainId: domain.id, hosts, dismissed }, { transaction });
}

export async function addRefusedHosts(deps: Dependencies, domain: DomainRow, added: RefusedHost[]): Promise<void> {
  await withDomainLock(deps.db, domain.id, async (transaction) => {
    const { hosts, dismissed } = await readRefusals(deps, domain, transaction);
    await saveRefusals(deps, domain, { hosts: hosts.concat(added), dismissed }, transaction);
  });
}

/** A hostname that is not listed is passed over. */
export async function dismissHostnames(
  deps: Dependencies,
  actor: Actor,
  domain: DomainRow,
  hostnames: string[],
): Promise<void> {
  await withDomainLock(deps.db, domain.id, async (transaction) => {
    const { hosts, dismissed } = await readRefusals(deps, domain, transaction);
    const listed = intersection(hostnames, map(hosts, 'hostname'));
    await saveRefusals(deps, domain, { hosts, dismissed: dismissed.concat(listed) }, transaction);
    const subjects = listed.map((value) => ({ value }));
    await recordActivity(deps, actor, changeOfAll(domain.id, 'hostname.dismissed', subjects), transaction);
  });
}
