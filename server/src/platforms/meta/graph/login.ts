import { META_PERMISSIONS } from '@clickweir/contract';
import { Type, type Static } from 'typebox';
import { SECOND, shift } from '../../../core/clock';
import type { Settings } from '../../../core/settings';
import type { ConsentRequest, Grant } from '../../../protection/connections/platform';
import type { Graph, MetaClient } from '../client';
import { listAll } from './calls';

const Seconds = Type.Optional(Type.String({ pattern: '^\\d{1,11}$' }));
const Token = Type.Object({ access_token: Type.String({ minLength: 1 }), expires_in: Seconds });
const TokenFacts = Type.Object({ data: Type.Object({ user_id: Type.String(), expires_at: Seconds }) });
const Me = Type.Object({ id: Type.String() });
const Permission = Type.Object({ permission: Type.String(), status: Type.String() });

export function dialogUrl(settings: Settings, { appId }: MetaClient, { state, redirectUri }: ConsentRequest): string {
  const wanted = settings.META_CONFIG_ID
    ? { config_id: settings.META_CONFIG_ID, override_default_response_type: 'true' }
    : { scope: META_PERMISSIONS.join(',') };
  // Without `rerequest`, reconnecting would never ask again for a permission that was declined.
  const params = { client_id: appId, redirect_uri: redirectUri, state, response_type: 'code', auth_type: 'rerequest' };
  const url = new URL(settings.META_DIALOG_URL);
  for (const [name, value] of Object.entries({ ...params, ...wanted })) url.searchParams.set(name, value);
  return url.href;
}

/** Meta refuses an app's token when the app is marked as native, and then only the person's id can be learned. */
async function factsOf(client: MetaClient, token: string): Promise<Static<typeof TokenFacts>['data']> {
  const asApp = client.graph(`${client.appId}|${client.appSecret}`);
  try {
    return (await asApp({ path: 'debug_token', params: { input_token: token }, answer: TokenFacts })).data;
  } catch {
    return { user_id: (await client.graph(token)({ path: 'me', params: { fields: 'id' }, answer: Me })).id };
  }
}

export async function listDeclinedPermissions(graph: Graph): Promise<string[]> {
  const permissions = await listAll(graph, { path: 'me/permissions', item: Permission, params: { fields: undefined } });
  const granted = permissions.filter(({ status }) => status === 'granted').map(({ permission }) => permission);
  return META_PERMISSIONS.filter((permission) => !granted.includes(permission));
}

/** Trades the dialog's code for a token that lasts about 60 days. There is no refresh token. */
export async function redeemCode(client: MetaClient, code: string, redirectUri: string, now: Date): Promise<Grant> {
  const exchange = (params: object): Promise<Static<typeof Token>> =>
    client.graph()({
      path: 'oauth/access_token',
      params: { client_id: client.appId, client_secret: client.appSecret, ...params },
      answer: Token,
    });
  const short = await exchange({ redirect_uri: redirectUri, code });
  const long = await exchange({ grant_type: 'fb_exchange_token', fb_exchange_token: short.access_token });
  const token = long.access_token;

  const [facts, declinedPermissions] = await Promise.all([
    factsOf(client, token),
    listDeclinedPermissions(client.graph(token)),
  ]);
  const [lasts, endsAt] = [Number(long.expires_in) * SECOND, Number(facts.expires_at) * SECOND];
  return {
    providerUserId: facts.user_id,
    token,
    tokenExpiresAt: lasts ? shift(now, lasts) : endsAt ? new Date(endsAt) : null,
    declinedPermissions,
  };
}
