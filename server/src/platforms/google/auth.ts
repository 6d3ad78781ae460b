import { CodeChallengeMethod, OAuth2Client } from 'google-auth-library';
import { attempt, get } from 'lodash-es';
import { LRUCache } from 'lru-cache';
import { HOUR, SECOND } from '../../core/clock';
import { hashToken } from '../../core/secrets';
import type { Settings } from '../../core/settings';
import type { ConsentRequest, Grant } from '../../protection/connections/platform';
import { GoogleFailure } from './failure';

const ADS_SCOPE = 'https://www.googleapis.com/auth/adwords';
const TIMEOUT = 5 * SECOND;

/** Google's OAuth 2 flow for web servers. Every call fails with a `GoogleFailure`. */
export interface GoogleAuth {
  consentUrl(request: ConsentRequest): string;
  exchangeCode(code: string, request: ConsentRequest): Promise<Grant | 'scope_missing'>;
  /** A cached one while it lasts, unless `renew` is set. */
  accessToken(refreshToken: string, options?: { renew: boolean }): Promise<string>;
  revoke(refreshToken: string): Promise<void>;
}

/** The library's own errors hold the refresh token, so none of them travels further. */
function rethrowBare(error: unknown): never {
  const code: unknown = get(error, 'response.data.error');
  if (code === 'invalid_grant' || code === 'unauthorized_client') throw new GoogleFailure(code, { kind: 'token_dead' });
  if (code === 'invalid_client') throw new GoogleFailure(code, { kind: 'fault', fault: 'server_not_approved' });
  throw new GoogleFailure(
    `Google's token service answered ${String(get(error, 'response.status') ?? 'nothing usable')}`,
  );
}

/** The token came straight from Google, so its signature needs no check. */
function subjectOf(idToken?: string | null): string | null {
  const claims = idToken?.split('.')[1];
  const subject: unknown = claims && get(attempt(JSON.parse, Buffer.from(claims, 'base64url').toString()), 'sub');
  return typeof subject === 'string' && subject ? subject : null;
}

export function createGoogleAuth(settings: Settings): GoogleAuth {
  const createClient = (refreshToken?: string): OAuth2Client =>
    new OAuth2Client({
      clientId: settings.GOOGLE_CLIENT_ID,
      clientSecret: settings.GOOGLE_CLIENT_SECRET,
      credentials: { refresh_token: refreshToken },
      endpoints: {
        oauth2AuthBaseUrl: settings.GOOGLE_AUTH_URL,
        oauth2TokenUrl: settings.GOOGLE_TOKEN_URL,
        oauth2RevokeUrl: settings.GOOGLE_REVOKE_URL,
      },
      transporterOptions: { timeout: TIMEOUT, retryConfig: { retry: 1, noResponseRetries: 0 } },
    });
  // A client is dropped when its access token ends, so that no process keeps the token of a deleted connection.
  const clients = new LRUCache<string, OAuth2Client>({
    max: 2000,
    ttl: HOUR,
    ttlAutopurge: true,
    memoMethod: (token) => createClient(token),
  });

  return {
    consentUrl: ({ state, redirectUri, verifier }) =>
      createClient().generateAuthUrl({
        state,
        redirect_uri: redirectUri,
        scope: [ADS_SCOPE, 'openid'],
        access_type: 'offline',
        prompt: 'consent',
        code_challenge: hashToken(verifier),
        code_challenge_method: CodeChallengeMethod.S256,
      }),

    async exchangeCode(code, { redirectUri, verifier }) {
      const { tokens } = await createClient()
        .getToken({ code, redirect_uri: redirectUri, codeVerifier: verifier })
        .catch(rethrowBare);
      // An answer without a scope grants all that was asked for (RFC 6749, section 5.1).
      if (tokens.scope !== undefined && !tokens.scope.split(' ').includes(ADS_SCOPE)) return 'scope_missing';
      if (!tokens.refresh_token) throw new GoogleFailure('Google gave no refresh token');
      return {
        providerUserId: subjectOf(tokens.id_token),
        token: tokens.refresh_token,
        tokenExpiresAt: null,
        declinedPermissions: [],
      };
    },

    async accessToken(refreshToken, options) {
      const client = clients.memo(refreshToken, { forceRefresh: options?.renew });
      return (await client.getAccessToken().catch(rethrowBare)).token ?? '';
    },

    async revoke(refreshToken) {
      clients.delete(refreshToken);
      await createClient().revokeToken(refreshToken).catch(rethrowBare);
    },
  };
}
