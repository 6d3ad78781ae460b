import { CONSENT_RETURN_PATH, type ConsentError, type Platform, type RouteQuery } from '@clickweir/contract';
import { Op } from 'sequelize';
import type { Call } from '../../accounts/handler';
import { MINUTE, shift } from '../../core/clock';
import { column } from '../../core/db/column';
import { defineModel, type RowOf } from '../../core/db/model';
import type { Dependencies } from '../../core/dependencies';
import { invalidField } from '../../core/http/problem';
import { RateLimit } from '../../core/http/rate-limit';
import { scheduledJob } from '../../core/jobs/job';
import { hashToken, randomToken } from '../../core/secrets';
import { adapterFor, adaptersOf } from './adapters';
import type { ConsentRequest } from './platform';
import { isAllowedReturnAddress } from './return-address';

/** One OAuth flow. `state` identifies it at the platform, and the app redeems `claim` afterwards. */
export const consents = defineModel('consents', {
  id: column.randomId,
  domainId: column.uuid,
  /** Who started it. Nobody else can redeem its claim. */
  userId: column.uuid,
  platform: column.text.of<Platform>(),
  returnUrl: column.text,
  stateHash: column.text.nullable(),
  claimHash: column.text.nullable(),
  providerUserId: column.text.nullable(),
  grantSealed: column.text.nullable(),
  expiresAt: column.timestamp,
});
type ConsentRow = RowOf<typeof consents>;

const STATE_LASTS = 30 * MINUTE;
const CLAIM_LASTS = 10 * MINUTE;
const startsByDomain = new RateLimit('consent', 60, 15 * MINUTE);

type Callback = RouteQuery<'googleCallback'>;
type Return = Pick<Call<'googleCallback'>, 'query' | 'response'>;
type Outcome = { claim: string } | { error: ConsentError };

function requestOf({ settings, secrets }: Dependencies, platform: Platform, state: string): ConsentRequest {
  const redirectUri = `${settings.PUBLIC_URL}/api/connections/${platform}/callback`;
  return { state, redirectUri, verifier: secrets.digest(`verifier ${state}`) };
}

export async function startConsent(
  deps: Dependencies,
  platform: Platform,
  { user, domain, body }: Pick<Call<'startGoogleConnection'>, 'user' | 'domain' | 'body'>,
): Promise<{ url: string }> {
  const { db, clock, settings } = deps;
  const adapter = adapterFor(deps, domain, platform);
  const returnUrl = body.returnUrl ?? settings.APP_URL + CONSENT_RETURN_PATH;
  if (!isAllowedReturnAddress(settings, returnUrl)) throw invalidField('returnUrl');
  await startsByDomain.spend(deps, domain.id);

  const state = randomToken();
  const expiresAt = shift(clock.now(), STATE_LASTS);
  await consents(db).create({
    domainId: domain.id,
    userId: user.id,
    platform,
    returnUrl,
    stateHash: hashToken(state),
    expiresAt,
  });
  return { url: adapter.consentUrl(deps, requestOf(deps, platform, state)) };
}

async function redeemCode(
  deps: Dependencies,
  consent: ConsentRow,
  { state = '', code, error }: Callback,
): Promise<Outcome> {
  const { db, clock, secrets, log } = deps;
  const { id, platform } = consent;
  if (consent.expiresAt <= clock.now()) return { error: 'expired' };
  if (error || !code) return { error: error === 'access_denied' ? 'denied' : 'failed' };

  const adapter = adaptersOf(deps)[platform];
  const grant = await adapter.exchangeCode(deps, code, requestOf(deps, platform, state)).catch((failure: unknown) => {
    log.warn({ err: failure, platform }, 'a consent could not be completed');
    return 'failed' as const;
  });
  if (typeof grant === 'string') return { error: grant };

  const claim = randomToken();
  await consents(db).update(
    {
      claimHash: hashToken(claim),
      providerUserId: grant.providerUserId,
      grantSealed: secrets.encrypt(JSON.stringify(grant)),
      expiresAt: shift(clock.now(), CLAIM_LASTS),
    },
    { where: { id } },
  );
  return { claim };
}

/**
 * Uses up the state, and sends the browser on to the app. Nothing is connected yet: whoever followed a
 * forwarded consent link receives a claim that only its sender could redeem, and the sender never sees it.
 */
export async function finishConsent(
  deps: Dependencies,
  platform: Platform,
  { query, response }: Return,
): Promise<void> {
  const where = { platform, stateHash: hashToken(query.state ?? '') };
  const [, [consent]] = await consents(deps.db).update({ stateHash: null }, { where, returning: true });
  const outcome: Outcome = consent ? await redeemCode(deps, consent, query) : { error: 'expired' };

  const address = new URL(consent?.returnUrl ?? deps.settings.APP_URL + CONSENT_RETURN_PATH);
  for (const [name, value] of Object.entries(outcome)) address.searchParams.set(name, value);
  response.redirect(address.href);
}

export const deleteOldConsents = scheduledJob('deleteOldConsents', '23 * * * *', async ({ db, clock }) => {
  await consents(db).destroy({ where: { expiresAt: { [Op.lt]: clock.now() } } });
});
