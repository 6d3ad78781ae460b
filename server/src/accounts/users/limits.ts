import type { MailProof } from '@clickweir/contract';
import type { Request } from 'express';
import ipaddr from 'ipaddr.js';
import { MINUTE } from '../../core/clock';
import { declareDependency, type Dependencies } from '../../core/dependencies';
import { clientAddress } from '../../core/http/client-address';
import { ApiError } from '../../core/http/problem';
import { RateLimit } from '../../core/http/rate-limit';
import type { Purpose } from './challenges';
import { canonicalEmail } from './model';

// Passwords, codes and links are counted apart, so that running out of one leaves the others.
// A stranger's tries are counted under the stranger's network, so that they use up none of the owner's.
const PERIOD = 15 * MINUTE;
/** A proxy that is not in `TRUST_PROXY` may be made to name any caller, so together its callers get this many shares. */
const SHARES_OF_A_PROXY = 20;

interface GuessLimits {
  atAccount: RateLimit;
  inAll: RateLimit;
}

const guessLimits = (name: string, shares: number): GuessLimits => ({
  atAccount: new RateLimit(`${name}-account`, 10 * shares, PERIOD),
  inAll: new RateLimit(name, 100 * shares, PERIOD),
});

const passwords = { ofCaller: guessLimits('guess', 1), ofProxy: guessLimits('proxy-guess', SHARES_OF_A_PROXY) };
const codes = { ofCaller: guessLimits('code', 1), ofProxy: guessLimits('proxy-code', SHARES_OF_A_PROXY) };
const passwordsWhileSignedIn = new RateLimit('guess-signed-in', 10, PERIOD);
const badLinksFromNetwork = new RateLimit('link', 10, PERIOD);
const mailsFromNetwork = new RateLimit('mail', 30, PERIOD);
const signUpsThroughProxy = new RateLimit('proxy-mail', 30 * SHARES_OF_A_PROXY, PERIOD);
const mailsToAddress = new RateLimit('mail-address', 5, PERIOD);

/** Runs an attempt at a secret under its limits. */
type Guard = <Result>(attempt: () => Promise<Result>) => Promise<Result>;

type Count = [limit: RateLimit, key: string];

/** Tells whether an address is a proxy's, and so no one person's. */
export const proxyCheckOf = declareDependency<(ip: string) => boolean>('the proxy check');

/** One IPv6 subscriber has a whole /64 to choose addresses from. */
const networkOf = (ip: string): string =>
  ip.includes(':') ? ipaddr.IPv6.networkAddressFromCIDR(`${ip}/64`).toString() : ip;

/** Whose tries a request uses. Behind an unlisted `proxy`, the `caller` is the one that it names. */
function sourceOf(deps: Dependencies, request: Request): { caller: string; proxy?: string } {
  const { ip, claimedClients } = clientAddress(deps, request);
  const [network, isProxy] = [networkOf(ip), proxyCheckOf(deps)];
  if (!claimedClients[0] || !isProxy(ip)) return { caller: network };
  const claimed = claimedClients.find((client) => !isProxy(client)) ?? claimedClients[0];
  // A claim must not use up the tries of someone who comes directly from that address.
  return { caller: `claimed ${networkOf(claimed)}`, proxy: network };
}

const accountKey = (network: string, email = ''): string => `${network} ${canonicalEmail(email)}`;

/** Counts each attempt before it runs, so that parallel ones cannot pass a limit. A success is refunded. */
function countFailures(deps: Dependencies, ...counts: Count[]): Guard {
  return async (attempt) => {
    for (const [limit, key] of counts) await limit.spend(deps, key);
    const result = await attempt();
    await Promise.all(counts.map(([limit, key]) => limit.refund(deps, key)));
    return result;
  };
}

/** The caller's own counts come first, so that one who has run out takes no more of the proxy's. */
function guessGuard(deps: Dependencies, request: Request, limits: typeof passwords, email?: string): Guard {
  const { caller, proxy } = sourceOf(deps, request);
  const countsOf = ({ atAccount, inAll }: GuessLimits, network: string): Count[] => [
    [atAccount, accountKey(network, email)],
    [inAll, network],
  ];
  return countFailures(deps, ...countsOf(limits.ofCaller, caller), ...(proxy ? countsOf(limits.ofProxy, proxy) : []));
}

export function passwordGuard(deps: Dependencies, request: Request, email: string): Guard {
  return guessGuard(deps, request, passwords, email);
}

export function signedInPasswordGuard(deps: Dependencies, userId: string): Guard {
  return countFailures(deps, [passwordsWhileSignedIn, userId]);
}

/** After a reset, the wrong passwords that led to it must not keep the new one from working. */
export function forgiveWrongPasswords(deps: Dependencies, request: Request, email: string): Promise<void> {
  return passwords.ofCaller.atAccount.clear(deps, accountKey(sourceOf(deps, request).caller, email));
}

/** A link is too long to be guessed, so a valid one passes whatever came before it. */
export function mailProofGuard(deps: Dependencies, request: Request, { token, email }: MailProof): Guard {
  if (!token) return guessGuard(deps, request, codes, email);
  return (attempt) =>
    attempt().catch(async (error: unknown) => {
      if (error instanceof ApiError) await badLinksFromNetwork.spend(deps, sourceOf(deps, request).caller);
      throw error;
    });
}

export async function limitMails(deps: Dependencies, request: Request, email: string, purpose: Purpose): Promise<void> {
  const { caller, proxy } = sourceOf(deps, request);
  await mailsToAddress.spend(deps, accountKey(caller, email));
  await mailsFromNetwork.spend(deps, caller);
  // The other mails are the owner's last way in. They go only to users, and a mailbox's unused links are limited.
  if (proxy && purpose === 'signUp') await signUpsThroughProxy.spend(deps, proxy);
}
