import { union } from 'lodash-es';
import type { Transaction } from 'sequelize';
import { coversHost } from '../../../accounts/domains/hostname';
import { withDomainLock, type DomainRow } from '../../../accounts/domains/model';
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

/** Adds newly refused hosts, or newly dismissed hostnames, to the domain's one row. */
export async function addRefusals(deps: Dependencies, domain: DomainRow, added: Partial<Refusals>): Promise<void> {
  await withDomainLock(deps.db, domain.id, async (transaction) => {
    const stored = await readRefusals(deps, domain, transaction);
    const dismissed = union(stored.dismissed, added.dismissed).slice(-MAX_DISMISSED);
    const hosts = mostCredible(unanswered(deps, domain, { hosts: stored.hosts.concat(added.hosts ?? []), dismissed }));
    await refusedOrigins(deps.db).upsert({ domainId: domain.id, hosts, dismissed }, { transaction });
  });
}
