import { Type, type Static } from 'typebox';
import { closed, Id, IdParams, Nullable, Page, paging, Timestamp } from '../common';
import { route } from '../route';
import { ChosenPermission, Permission } from './members';

export const MAX_API_KEYS = 200;

export const ApiKey = Type.Object({
  id: Id,
  name: Type.String(),
  ...Permission.properties,
  tokenEnd: Type.String({ description: "The token's last four characters" }),
  lastUsedAt: Nullable(Type.String({ format: 'date-time', description: 'Right to within a minute' })),
  createdAt: Timestamp,
});
export type ApiKey = Static<typeof ApiKey>;

const ApiKeyChoices = Type.Object(
  { name: Type.String({ minLength: 1, maxLength: 80, pattern: '\\S' }), ...ChosenPermission.properties },
  closed,
);

const ofPerson = { access: 'user', needs: 'person' } as const;
const ofKey = { ...ofPerson, path: '/api-keys/:id', params: IdParams } as const;

export const apiKeyProblems = { too_many_keys: 409 } as const;

export const apiKeyRoutes = {
  listApiKeys: route({
    ...ofPerson,
    method: 'get',
    path: '/api-keys',
    summary: "The user's API keys, newest first",
    query: Type.Object(paging),
    response: Page(ApiKey),
  }),
  createApiKey: route({
    ...ofPerson,
    method: 'post',
    path: '/api-keys',
    summary: "Make a key to the user's own domains. Its bearer token is shown this once",
    body: ApiKeyChoices,
    status: 201,
    secretAnswer: true,
    response: Type.Object({ ...ApiKey.properties, token: Type.String() }),
  }),
  updateApiKey: route({
    ...ofKey,
    method: 'patch',
    summary: "Change a key's name, role or domains",
    body: Type.Partial(ApiKeyChoices, closed),
    response: ApiKey,
  }),
  deleteApiKey: route({ ...ofKey, method: 'delete', summary: 'Delete a key. It stops working at once' }),
};
