import { MAX_API_KEYS, type ApiKey } from '@clickweir/contract';
import type { Sequelize, Transaction } from 'sequelize';
import { pageByCreation } from '../../core/http/paging';
import { ApiError } from '../../core/http/problem';
import { hashToken } from '../../core/secrets';
import { recordPermissionChange } from '../domains/permission-changes';
import { requireOwnDomains } from '../domains/roles';
import { handle } from '../handler';
import { withAccountLock } from '../users/model';
import { apiKeys, type ApiKeyRow } from './model';
import { newApiKeyToken } from './tokens';

function present({ id, name, role, domainIds, tokenEnd, lastUsedAt, createdAt }: ApiKeyRow): ApiKey {
  const times = { lastUsedAt: lastUsedAt?.toISOString() ?? null, createdAt: createdAt.toISOString() };
  return { id, name, role, domainIds, tokenEnd, ...times };
}

const about = ({ ownerId, name }: ApiKeyRow): { ownerId: string; target: string } => ({ ownerId, target: name });

async function requireKey(
  db: Sequelize,
  where: Pick<ApiKeyRow, 'id' | 'ownerId'>,
  transaction: Transaction,
): Promise<ApiKeyRow> {
  const key = await apiKeys(db).findOne({ where, raw: true, transaction });
  if (!key) throw new ApiError('not_found');
  return key;
}

export const apiKeyHandlers = [
  handle('listApiKeys', async ({ db }, { user, query }) => {
    const page = await pageByCreation({ limit: MAX_API_KEYS, ...query }, 'DESC', ({ after, ...slice }) =>
      apiKeys(db).findAll({ where: { ...after, ownerId: user.id }, ...slice, raw: true }),
    );
    return { ...page, items: page.items.map(present) };
  }),

  handle('createApiKey', (deps, { actor, user, body }) =>
    withAccountLock(deps.db, user.id, async (transaction) => {
      const { db, clock } = deps;
      const domainIds = await requireOwnDomains(deps, user, body.domainIds, transaction);
      if ((await apiKeys(db).count({ where: { ownerId: user.id }, transaction })) >= MAX_API_KEYS) {
        throw new ApiError('too_many_keys', { detail: `An account holds at most ${MAX_API_KEYS} API keys.` });
      }
      const token = newApiKeyToken();
      const secret = { tokenHash: hashToken(token), tokenEnd: token.slice(-4) };
      const key = await apiKeys(db).create(
        { ownerId: user.id, name: body.name.trim(), role: body.role, domainIds, ...secret, createdAt: clock.now() },
        { transaction },
      );
      await recordPermissionChange(deps, actor, { ...about(key), action: 'key.created', after: key }, transaction);
      return { ...present(key), token };
    }),
  ),

  handle('updateApiKey', (deps, { actor, user, params, body }) =>
    withAccountLock(deps.db, user.id, async (transaction) => {
      const where = { id: params.id, ownerId: user.id };
      const before = await requireKey(deps.db, where, transaction);
      const { name = before.name, role = before.role } = body;
      const after = { name: name.trim(), role, domainIds: before.domainIds };
      if (body.domainIds !== undefined)
        after.domainIds = await requireOwnDomains(deps, user, body.domainIds, transaction);
      await apiKeys(deps.db).update(after, { where, transaction });
      await recordPermissionChange(
        deps,
        actor,
        { ...about(before), action: 'key.changed', before, after },
        transaction,
      );
      return present({ ...before, ...after });
    }),
  ),

  handle('deleteApiKey', (deps, { actor, user, params }) =>
    withAccountLock(deps.db, user.id, async (transaction) => {
      const where = { id: params.id, ownerId: user.id };
      const key = await requireKey(deps.db, where, transaction);
      await apiKeys(deps.db).destroy({ where, transaction });
      await recordPermissionChange(deps, actor, { ...about(key), action: 'key.deleted', before: key }, transaction);
    }),
  ),
];
