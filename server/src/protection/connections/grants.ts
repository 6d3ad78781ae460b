import type { Platform, UsableGrant } from '@clickweir/contract';
import { groupBy, map } from 'lodash-es';
import type { Actor } from '../../accounts/users/actor';
import { column } from '../../core/db/column';
import { defineModel, type RowOf } from '../../core/db/model';
import { select } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import { ApiError } from '../../core/http/problem';
import type { ConnectionRow } from './model';

/** What one person's consent yielded. It is stored once, however many connections use it. */
export const grants = defineModel('grants', {
  id: column.randomId,
  /** Who gave it. It outlasts their account until it has been revoked. */
  userId: column.uuid.nullable(),
  platform: column.text.of<Platform>(),
  /** Their login, if the platform named it. Revoking one of a login's tokens ends them all. */
  providerUserId: column.text.nullable(),
  tokenSealed: column.text,
  tokenExpiresAt: column.timestamp.nullable(),
  declinedPermissions: column.texts,
  grantedAt: column.timestamp,
});
export type GrantRow = RowOf<typeof grants>;

/** Read anew for every call to a platform, so that work under way stops as soon as the connection loses its grant. */
export async function findGrantOf({ db }: Dependencies, { id }: ConnectionRow): Promise<GrantRow | undefined> {
  const sql = `select ${grants.columns} from grants join connections on grant_id = grants.id where connections.id = $id`;
  const [grant] = await select<GrantRow>(db, sql, { id });
  return grant;
}

export const isGivenBy = (grant: GrantRow | undefined, { kind, id }: Actor): boolean =>
  kind === 'person' && grant?.userId === id;

/** A login may reach other clients' accounts and Pages, so only its own person may list them or choose among them. */
export async function requireOwnGrant(deps: Dependencies, actor: Actor, connection: ConnectionRow): Promise<void> {
  if (isGivenBy(await findGrantOf(deps, connection), actor)) return;
  throw new ApiError('not_your_consent', { detail: 'Only the person who gave this consent can do that.' });
}

/** The person's grants that still work, one for each login, with the domains that use them. */
export async function listUsableGrants({ db }: Dependencies, actor: Actor): Promise<UsableGrant[]> {
  if (actor.kind !== 'person') return [];
  const uses = await select<Pick<GrantRow, 'id' | 'platform'> & { login: string; hostname: string }>(
    db,
    `select grants.id, grants.platform, grants.platform || coalesce(provider_user_id, grants.id::text) as login, hostname
       from grants join connections on grant_id = grants.id join domains on domains.id = domain_id
      where grants.user_id = $userId and status in ('connected', 'error')
        and disconnecting_since is null and deleting_since is null
      order by granted_at desc`,
    { userId: actor.id },
  );
  return Object.values(groupBy(uses, 'login')).flatMap((ofLogin) =>
    ofLogin.slice(0, 1).map(({ id, platform }) => ({ id, platform, hostnames: map(ofLogin, 'hostname').sort() })),
  );
}
