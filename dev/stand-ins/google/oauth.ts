import express, { Router, type RequestHandler } from 'express';
import { DAY } from '../../../server/src/core/clock';
import { hashToken, randomToken } from '../../../server/src/core/secrets';
import { consentPage } from './consent-page';
import { sendFault, takeFault } from './faults';
import { revokeTokens, type Person, type World } from './world';

export const OAUTH_CLIENT = { id: 'clickweir.apps.example', secret: 'stand-in-client-secret' };
const ADS_SCOPE = 'https://www.googleapis.com/auth/adwords';
const ACCESS_SECONDS = 3599;

type Fields = Partial<Record<string, string>>;
type Route = RequestHandler<object, unknown, Fields | undefined, Fields>;

/** Google takes HTTPS, and plain HTTP only on the machine itself. */
function isAcceptableRedirect(address = ''): boolean {
  if (!URL.canParse(address)) return false;
  const { protocol, hostname } = new URL(address);
  return protocol === 'https:' || hostname === 'localhost' || hostname === '127.0.0.1';
}

const checkAuthorizationRequest: Route = ({ query }, response, next) => {
  if (query.client_id !== OAUTH_CLIENT.id) response.status(401).send('invalid_client');
  else if (!isAcceptableRedirect(query.redirect_uri)) response.status(400).send('redirect_uri_mismatch');
  else if (query.response_type !== 'code' || !query.scope) response.status(400).send('invalid_request');
  else next();
};

function idTokenOf(person: Person): string {
  const claims = { iss: 'https://accounts.google.com', aud: OAUTH_CLIENT.id, sub: person.id };
  return [{ alg: 'none' }, claims, ''].map((part) => Buffer.from(JSON.stringify(part)).toString('base64url')).join('.');
}

/** Google's OAuth 2 endpoints for web servers, with PKCE. */
export function oauth(world: World): Router {
  const codes = new Map<string, { person: Person; asked: Fields; scopes: string[] }>();
  const endsInTesting = new Map<string, number>();
  const now = (): number => world.clock?.now().getTime() ?? Date.now();

  function issueAccess(person: Person, hasAdsScope: boolean): object {
    const token = `ya29.${randomToken()}`;
    world.accessTokens.set(token, { person, hasAdsScope, expiresAt: Date.now() + ACCESS_SECONDS * 1000 });
    return { access_token: token, expires_in: ACCESS_SECONDS, token_type: 'Bearer' };
  }

  function exchange({ code = '', redirect_uri, code_verifier = '' }: Fields): object | null {
    const consent = codes.get(code);
    codes.delete(code);
    if (!consent || consent.asked.redirect_uri !== redirect_uri) return null;
    const { person, asked, scopes } = consent;
    const challenge = asked.code_challenge_method === 'S256' ? hashToken(code_verifier) : code_verifier;
    if (challenge !== (asked.code_challenge ?? '')) return null;

    const isRepeat = [...world.refreshTokens.values()].includes(person);
    const isOffline = asked.access_type === 'offline' && (!isRepeat || asked.prompt?.includes('consent'));
    const refreshToken = isOffline ? `1//${randomToken()}` : undefined;
    if (refreshToken) world.refreshTokens.set(refreshToken, person);
    if (refreshToken && world.isInTesting) endsInTesting.set(refreshToken, now() + 7 * DAY);
    const description = {
      scope: scopes.join(' '),
      id_token: scopes.includes('openid') ? idTokenOf(person) : undefined,
    };
    return {
      ...issueAccess(person, scopes.includes(ADS_SCOPE)),
      ...(world.behaviours.describesGrant && description),
      refresh_token: refreshToken,
    };
  }

  function refresh({ refresh_token = '' }: Fields): object | null {
    const person = world.refreshTokens.get(refresh_token);
    if (!person || now() >= (endsInTesting.get(refresh_token) ?? Infinity)) return null;
    return { ...issueAccess(person, true), ...(world.behaviours.refreshRepeatsToken && { refresh_token }) };
  }

  const showConsentPage: Route = (_request, response) => void response.send(consentPage(world.people));

  const decide: Route = ({ query: asked, body = {} }, response) => {
    const person = world.people.find(({ email }) => email === body.email);
    const scopes = (asked.scope ?? '').split(' ').filter((scope) => body.ads || scope !== ADS_SCOPE);
    const code = `4/${randomToken()}`;
    if (person) codes.set(code, { person, asked, scopes });
    const answer = new URLSearchParams({
      state: asked.state ?? '',
      ...(person ? { code, scope: scopes.join(' '), authuser: '0' } : { error: 'access_denied' }),
    });
    response.redirect(`${asked.redirect_uri}?${answer}`);
  };

  const issueToken: Route = ({ body = {} }, response) => {
    world.calls.push({ kind: 'token', operations: 0 });
    const fault = takeFault(world, 'token');
    if (fault) return sendFault(world, fault, response);
    if (body.client_id !== OAUTH_CLIENT.id || body.client_secret !== OAUTH_CLIENT.secret) {
      return void response.status(401).json({ error: 'invalid_client' });
    }
    const tokens =
      body.grant_type === 'refresh_token' ? refresh(body) : body.grant_type === 'authorization_code' && exchange(body);
    if (tokens) response.json(tokens);
    else
      response
        .status(world.behaviours.deadTokenStatus)
        .json({ error: 'invalid_grant', error_description: 'Bad Request' });
  };

  const revoke: Route = ({ query, body }, response) => {
    const person = world.refreshTokens.get(body?.token ?? query.token ?? '');
    if (person) revokeTokens(world, person);
    response.status(person ? 200 : 400).json(person ? {} : { error: 'invalid_token' });
  };

  return Router()
    .use(express.urlencoded())
    .get('/auth', checkAuthorizationRequest, showConsentPage)
    .post('/auth', checkAuthorizationRequest, decide)
    .post('/token', issueToken)
    .post('/revoke', revoke);
}
