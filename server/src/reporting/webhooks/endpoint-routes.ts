import { MAX_WEBHOOK_ENDPOINTS, type ActivityAction } from '@clickweir/contract';
import { isEqual, uniq } from 'lodash-es';
import { randomBytes } from 'node:crypto';
import type { Transaction } from 'sequelize';
import { recordActivity } from '../../accounts/activity/record';
import { covers, listOwnedDomains, requireOwnDomains } from '../../accounts/domains/roles';
import { handle } from '../../accounts/handler';
import type { Actor } from '../../accounts/users/actor';
import { MINUTE } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import { pageByCreation } from '../../core/http/paging';
import { ApiError, invalidField } from '../../core/http/problem';
import { RateLimit } from '../../core/http/rate-limit';
import { webhookClientOf } from './client';
import { changeEndpoints, dropUnsubscribed, presentEndpoint, requireEndpoint, switchOff } from './endpoints';
import { endpoints, type EndpointRow } from './model';

const addressChecks = new RateLimit('webhook-address', 100, 10 * MINUTE);

const newSecret = (): string => `whsec_${randomBytes(32).toString('base64')}`;

/** A name that does not resolve yet is accepted, since every request is checked again. */
async function readAddress(
  deps: Dependencies,
  userId: string,
  typed: string,
): Promise<Pick<EndpointRow, 'urlSealed' | 'host' | 'failingSince'>> {
  const text = typed.trim();
  if (!/^https?:\/\/\S+$/i.test(text) || !URL.canParse(text)) throw invalidField('url', 'invalid_url');
  const { href, host } = new URL(text);
  await addressChecks.spend(deps, userId);
  if (await webhookClientOf(deps).isRefused(href)) throw invalidField('url', 'private_address');
  return { urlSealed: deps.secrets.encrypt(href), host, failingSince: null };
}

/** Records it in each domain that one of the versions covers. It names only the host, since a path can be a secret. */
async function record(
  deps: Dependencies,
  actor: Actor,
  action: ActivityAction,
  versions: EndpointRow[],
  transaction: Transaction,
): Promise<void> {
  const changes = (await listOwnedDomains(deps.db, actor.account.id, transaction)).flatMap(({ id: domainId }) => {
    const version = versions.find((each) => covers(each, domainId));
    return version ? { domainId, action, target: version.host } : [];
  });
  await recordActivity(deps, actor, changes, transaction);
}

export const endpointHandlers = [
  handle('listWebhookEndpoints', async (deps, { user, query }) => {
    const page = await pageByCreation(query, 'ASC', ({ after, ...slice }) =>
      endpoints(deps.db).findAll({ where: { ...after, userId: user.id }, ...slice, raw: true }),
    );
    const owned = await listOwnedDomains(deps.db, user.id);
    return { ...page, items: page.items.map((row) => presentEndpoint(deps, row, owned)) };
  }),

  handle('getWebhookEndpoint', async (deps, { user, params }) =>
    presentEndpoint(deps, await requireEndpoint(deps.db, user.id, params.id), await listOwnedDomains(deps.db, user.id)),
  ),

  handle('createWebhookEndpoint', async (deps, { actor, user, body }) => {
    const { db, clock, secrets } = deps;
    const userId = user.id;
    const domainIds = await requireOwnDomains(deps, user, body.domainIds);
    const choices = { ...(await readAddress(deps, userId, body.url)), events: uniq(body.events), domainIds };
    return changeEndpoints(db, userId, async (transaction) => {
      if ((await endpoints(db).count({ where: { userId }, transaction })) >= MAX_WEBHOOK_ENDPOINTS) {
        throw new ApiError('too_many_webhooks', { detail: `An account holds at most ${MAX_WEBHOOK_ENDPOINTS}.` });
      }
      const secret = newSecret();
      const created = await endpoints(db).create(
        { ...choices, userId, secretSealed: secrets.encrypt(secret), createdAt: clock.now() },
        { transaction },
      );
      await record(deps, actor, 'webhook.created', [created], transaction);
      return { ...presentEndpoint(deps, created, await listOwnedDomains(db, userId, transaction)), secret };
    });
  }),

  handle('updateWebhookEndpoint', async (deps, { actor, user, params: { id }, body }) => {
    const { db } = deps;
    const { url, events, domainIds, enabled } = body;
    const before = await requireEndpoint(db, user.id, id);
    const changes = {
      ...(domainIds !== undefined && { domainIds: await requireOwnDomains(deps, user, domainIds) }),
      ...(url !== undefined && (await readAddress(deps, user.id, url))),
      ...(events && { events: uniq(events) }),
      ...(enabled && { enabled, disabledReason: null }),
    };
    return changeEndpoints(db, user.id, async (transaction) => {
      await endpoints(db).update(changes, { where: { id }, transaction });
      if (enabled === false) await switchOff(db, id, null, transaction);
      const changed = await requireEndpoint(db, user.id, id, transaction);
      await dropUnsubscribed(db, changed, transaction);
      if (!isEqual(changed, before)) await record(deps, actor, 'webhook.changed', [changed, before], transaction);
      return presentEndpoint(deps, changed, await listOwnedDomains(db, user.id, transaction));
    });
  }),

  handle('renewWebhookSecret', (deps, { actor, user, params }) =>
    changeEndpoints(deps.db, user.id, async (transaction) => {
      const { db, secrets } = deps;
      const endpoint = await requireEndpoint(db, user.id, params.id, transaction);
      const secret = newSecret();
      await endpoints(db).update(
        { secretSealed: secrets.encrypt(secret) },
        { where: { id: endpoint.id }, transaction },
      );
      await record(deps, actor, 'webhook.changed', [endpoint], transaction);
      return { secret };
    }),
  ),

  handle('deleteWebhookEndpoint', (deps, { actor, user, params }) =>
    changeEndpoints(deps.db, user.id, async (transaction) => {
      const endpoint = await requireEndpoint(deps.db, user.id, params.id, transaction);
      await endpoints(deps.db).destroy({ where: { id: endpoint.id }, transaction });
      await record(deps, actor, 'webhook.deleted', [endpoint], transaction);
    }),
  ),
];
