import { MAX_API_KEYS, type ApiKey } from '@clickweir/contract';
import { pageByCreation } from '../../core/http/paging';
import { ApiError } from '../../core/http/problem';
import { hashToken } from '../../core/secrets';
import { requireOwnDomains } from '../domains/roles';
import { handle } from '../handler';
import { withAccountLock } from '../users/model';
import { apiKeys, type ApiKeyRow } from './model';
import { newApiKeyToken } from './tokens';

function present({ id, name, role, domainIds, tokenEnd, lastUsedAt, createdAt }: ApiKeyRow): ApiKey {
  const times = { lastUsedAt: lastUsedAt?.toISOString() ?? null, createdAt: createdAt.toISOString() };
  return { id, name, role, domainIds, tokenEnd, ...times };
}

export const apiKeyHandlers = [
  handle('listApiKeys', async ({ db }, { user, query }) => {
    const page = await pageByCreation({ limit: MAX_API_KEYS, ...query }, 'DESC', ({ after, ...slice }) =>
      apiKeys(db).findAll({ where: { ...after, ownerId: user.id }, ...slice, raw: true }),
    );
    return { ...page, items: page.items.map(present) };
  }),

  handle('createApiKey', (deps, { user, body }) =>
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
      return { ...present(key), token };
    }),
  ),

  handle('updateApiKey', (deps, { user, params, body }) =>
    withAccountLock(deps.db, user.id, async (transaction) => {
      const key = await apiKeys(deps.db).findOne({ where: { id: params.id, ownerId: user.id }, transaction });
      if (!key) throw new ApiError('not_found');
      const { name = key.name, role = key.role } = body;
      const domainIds =
        body.domainIds === undefined ? key.domainIds : await requireOwnDomains(deps, user, body.domainIds, transaction);
      return present(await key.update({ name: name.trim(), role, domainIds }, { transaction }));
    }),
  ),

  handle('deleteApiKey', async ({ db }, { user, params }) => {
    if (!(await apiKeys(db).destroy({ where: { id: params.id, ownerId: user.id } }))) throw new ApiError('not_found');
  }),
];
