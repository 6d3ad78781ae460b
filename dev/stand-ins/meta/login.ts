import { randomBytes } from 'node:crypto';
import { DAY, HOUR, SECOND } from '../../../server/src/core/clock';
import { badParameter, paged, Refusal, requirePermission, withFields, type Call, type NodeHandler } from './call';
import { APP, nowOf, type Person, type Token, type World } from './world';

const codes = new Map<string, { person: Person; redirectUri: string }>();

export function issueCode(person: Person, redirectUri: string): string {
  const code = `AQ${randomBytes(24).toString('base64url')}`;
  codes.set(code, { person, redirectUri });
  return code;
}

function issueToken(world: World, token: Token): string {
  const text = `EAAG${randomBytes(48).toString('hex')}`;
  world.tokens.set(text, token);
  return text;
}

/** Ends the person's tokens with this subcode of error 190. When they merely expire (463), their Pages' live on. */
export function endTokens({ tokens }: World, person: Person, subcode: number): void {
  for (const token of tokens.values()) {
    if (token.person === person && !(token.page && subcode === 463)) token.deadAs = subcode;
  }
}

export function exchangeToken(world: World, params: Call['params']): object {
  if (params.client_id !== APP.id || params.client_secret !== APP.secret)
    throw new Refusal(1, 'Error validating client secret.');
  const grant = (person: Person, lasts: number): object => ({
    access_token: issueToken(world, { person, expiresAt: nowOf(world).getTime() + lasts }),
    token_type: 'bearer',
    expires_in: lasts / SECOND,
  });
  if (params.grant_type === 'fb_exchange_token') {
    const short = world.tokens.get(params.fb_exchange_token ?? '');
    if (!short || short.deadAs) throw new Refusal(190, 'Invalid OAuth access token.');
    return grant(short.person, 60 * DAY);
  }
  const issued = codes.get(params.code ?? '');
  codes.delete(params.code ?? '');
  if (!issued || issued.redirectUri !== params.redirect_uri) throw badParameter('Error validating verification code.');
  return grant(issued.person, HOUR);
}

export function debugToken({ tokens }: World, params: Call['params']): object {
  const token = tokens.get(params.input_token ?? '');
  if (params.access_token !== `${APP.id}|${APP.secret}` || !token)
    throw new Refusal(190, 'Invalid OAuth access token.');
  const facts = { app_id: APP.id, user_id: token.person.id, type: token.page ? 'PAGE' : 'USER' };
  return { data: { ...facts, is_valid: !token.deadAs, expires_at: Math.floor((token.expiresAt ?? 0) / SECOND) } };
}

export const personNode: NodeHandler = (call, id) => {
  const { world, token } = call;
  const { person } = token;
  if (token.page || (id !== 'me' && id !== person.id)) return undefined;
  switch (call.action) {
    case 'GET':
      return withFields({ id: person.id, name: person.name }, call);
    case 'GET permissions':
      return { data: [...person.permissions].map(([permission, status]) => ({ permission, status })) };
    case 'DELETE permissions':
      endTokens(world, person, 458);
      person.permissions.clear();
      return { success: true };
    case 'GET adaccounts': {
      requirePermission(call, 'ads_read', 'ads_management');
      const accounts = person.accounts.map(({ id, name, currency, timeZone, status }) => ({
        id,
        account_id: id.replace('act_', ''),
        name,
        currency,
        timezone_name: timeZone,
        account_status: status,
      }));
      return paged(accounts, call);
    }
    case 'GET accounts': {
      const shown = person.permissions.get('pages_show_list') === 'granted' ? person.pages : [];
      const pages = shown.map((page) => ({
        id: page.id,
        name: page.name,
        access_token: issueToken(world, { person, page, expiresAt: null }),
        tasks: ['ADVERTISE', 'MANAGE'],
      }));
      return paged(pages, call);
    }
  }
  return undefined;
};
