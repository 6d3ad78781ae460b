import type { MailProof } from '@clickweir/contract';
import type { Request } from 'express';
import ipaddr from 'ipaddr.js';
import { MINUTE } from '../../core/clock';
import type { Parts } from '../../core/dependencies';
import { clientAddress, isProxyAddress } from '../../core/http/client-address';
import { ApiError } from '../../core/http/problem';
import { rateLimit, type RateLimit } from '../../core/http/rate-limit';
import type { Purpose } from './challenges';
import { canonicalEmail } from './model';

// Passwords, codes and links are counted apart, so that running out of one leaves the others.
// A stranger's tries are counted under the stranger's network, so that they use up none of the owner's.
const PERIOD = 15 * MINUTE;
const passwordsFromNetwork = rateLimit('guess', 100, PERIOD);
const passwordsAtAccount = rateLimit('guess-account', 10, PERIOD);
const passwordsWhileSignedIn = rateLimit('guess-signed-in', 10, PERIOD);
const codesFromNetwork = rateLimit('code', 100, PERIOD);
const codesAtAccount = rateLimit('code-account', 10, PERIOD);
const badLinksFromNetwork = rateLimit('link', 10, PERIOD);
const mailsFromNetwork = rateLimit('mail', 30, PERIOD);
const mailsToAddress = rateLimit('mail-address', 5, PERIOD);

/** Runs an attempt at a secret under its limits. */
type Guard = <Result>(attempt: () => Promise<Result>) => Promise<Result>;

/** One IPv6 subscriber has a whole /64 to choose addresses from. */
function networkOf(parts: Parts, request: Request): string {
  const { ip } = clientAddress(parts, request);
  return ip.includes(':') ? ipaddr.IPv6.networkAddressFromCIDR(`${ip}/64`).toString() : ip;
}

const accountKey = (network: string, email = ''): string => `${network} ${canonicalEmail(email)}`;

/** Counts each attempt ahead, so that parallel ones cannot pass a limit, and takes back those that succeed. */
function countFailures(parts: Parts, ...counts: [RateLimit, string][]): Guard {
  return async (attempt) => {
    for (const [limit, key] of counts) await limit.spend(parts, key);
    const result = await attempt();
    await Promise.all(counts.map(([limit, key]) => limit.refund(parts, key)));
    return result;
  };
}

export function passwordGuard(parts: Parts, request: Request, email: string): Guard {
  const network = networkOf(parts, request);
  return countFailures(parts, [passwordsAtAccount, accountKey(network, email)], [passwordsFromNetwork, network]);
}

export function signedInPasswordGuard(parts: Parts, userId: string): Guard {
  return countFailures(parts, [passwordsWhileSignedIn, userId]);
}

/** After a reset, the wrong passwords that led to it must not keep the new one from working. */
export function forgiveWrongPasswords(parts: Parts, request: Request, email: string): Promise<void> {
  return passwordsAtAccount.clear(parts, accountKey(networkOf(parts, request), email));
}

/** A link is too long to be guessed, so a valid one passes whatever came before it. */
export function mailProofGuard(parts: Parts, request: Request, { token, email }: MailProof): Guard {
  const network = networkOf(parts, request);
  if (!token) return countFailures(parts, [codesAtAccount, accountKey(network, email)], [codesFromNetwork, network]);
  return (attempt) =>
    attempt().catch(async (error: unknown) => {
      if (error instanceof ApiError) await badLinksFromNetwork.spend(parts, network);
      throw error;
    });
}

function isFromUnlistedProxy(parts: Parts, request: Request): boolean {
  const { ip, claimedClients } = clientAddress(parts, request);
  return claimedClients.length > 0 && isProxyAddress(parts, ip, parts.network.lookup(ip));
}

export async function limitMails(parts: Parts, request: Request, email: string, purpose: Purpose): Promise<void> {
  // Behind an unlisted proxy everyone shares one address, and anyone could use up the owner's last way in.
  // These mails go only to users, and the limit on a mailbox's unused links still holds.
  if (purpose !== 'signUp' && isFromUnlistedProxy(parts, request)) return;

  const network = networkOf(parts, request);
  await mailsToAddress.spend(parts, accountKey(network, email));
  await mailsFromNetwork.spend(parts, network);
}
