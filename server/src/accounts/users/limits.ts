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
const passwordsFromNetwork = new RateLimit('guess', 100, PERIOD);
const passwordsAtAccount = new RateLimit('guess-account', 10, PERIOD);
const passwordsWhileSignedIn = new RateLimit('guess-signed-in', 10, PERIOD);
const codesFromNetwork = new RateLimit('code', 100, PERIOD);
const codesAtAccount = new RateLimit('code-account', 10, PERIOD);
const badLinksFromNetwork = new RateLimit('link', 10, PERIOD);
const mailsFromNetwork = new RateLimit('mail', 30, PERIOD);
const mailsToAddress = new RateLimit('mail-address', 5, PERIOD);

/** Runs an attempt at a secret under its limits. */
type Guard = <Result>(attempt: () => Promise<Result>) => Promise<Result>;

/** One IPv6 subscriber has a whole /64 to choose addresses from. */
function networkOf(deps: Dependencies, request: Request): string {
  const { ip } = clientAddress(deps, request);
  return ip.includes(':') ? ipaddr.IPv6.networkAddressFromCIDR(`${ip}/64`).toString() : ip;
}

const accountKey = (network: string, email = ''): string => `${network} ${canonicalEmail(email)}`;

/** Counts each attempt before it runs, so that parallel ones cannot pass a limit. A success is refunded. */
function countFailures(deps: Dependencies, ...counts: [RateLimit, string][]): Guard {
  return async (attempt) => {
    for (const [limit, key] of counts) await limit.spend(deps, key);
    const result = await attempt();
    await Promise.all(counts.map(([limit, key]) => limit.refund(deps, key)));
    return result;
  };
}

export function passwordGuard(deps: Dependencies, request: Request, email: string): Guard {
  const network = networkOf(deps, request);
  return countFailures(deps, [passwordsAtAccount, accountKey(network, email)], [passwordsFromNetwork, network]);
}

export function signedInPasswordGuard(deps: Dependencies, userId: string): Guard {
  return countFailures(deps, [passwordsWhileSignedIn, userId]);
}

/** After a reset, the wrong passwords that led to it must not keep the new one from working. */
export function forgiveWrongPasswords(deps: Dependencies, request: Request, email: string): Promise<void> {
  return passwordsAtAccount.clear(deps, accountKey(networkOf(deps, request), email));
}

/** A link is too long to be guessed, so a valid one passes whatever came before it. */
export function mailProofGuard(deps: Dependencies, request: Request, { token, email }: MailProof): Guard {
  const network = networkOf(deps, request);
  if (!token) return countFailures(deps, [codesAtAccount, accountKey(network, email)], [codesFromNetwork, network]);
  return (attempt) =>
    attempt().catch(async (error: unknown) => {
      if (error instanceof ApiError) await badLinksFromNetwork.spend(deps, network);
      throw error;
    });
}

/** Tells whether an address is a proxy's, and so no one person's. */
export const proxyCheckOf = declareDependency<(ip: string) => boolean>('the proxy check');

function isFromUnlistedProxy(deps: Dependencies, request: Request): boolean {
  const { ip, claimedClients } = clientAddress(deps, request);
  return claimedClients.length > 0 && proxyCheckOf(deps)(ip);
}

export async function limitMails(deps: Dependencies, request: Request, email: string, purpose: Purpose): Promise<void> {
  // Behind an unlisted proxy everyone shares one address, and anyone could use up the owner's last way in.
  // These mails go only to users, and the limit on a mailbox's unused links still holds.
  if (purpose !== 'signUp' && isFromUnlistedProxy(deps, request)) return;

  const network = networkOf(deps, request);
  await mailsToAddress.spend(deps, accountKey(network, email));
  await mailsFromNetwork.spend(deps, network);
}
