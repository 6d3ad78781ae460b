import type { Request } from 'express';
import ipaddr from 'ipaddr.js';
import { MINUTE } from '../clock';
import { clientAddress } from '../http/client-address';
import { rateLimit } from '../http/rate-limit';
import type { Parts } from '../parts';
import { canonicalEmail } from './model';

// Every key includes the caller's network, so that nobody can use up someone else's tries.
const PERIOD = 15 * MINUTE;
const guessesFromNetwork = rateLimit('guess', 100, PERIOD);
const guessesAtAccount = rateLimit('guess-account', 10, PERIOD);
const mailsFromNetwork = rateLimit('mail', 30, PERIOD);
const mailsToAddress = rateLimit('mail-address', 5, PERIOD);

/** One IPv6 subscriber has a whole /64 to choose addresses from. */
function networkOf(parts: Parts, request: Request): string {
  const { ip } = clientAddress(parts, request);
  return ip.includes(':') ? ipaddr.IPv6.networkAddressFromCIDR(`${ip}/64`).toString() : ip;
}

/** Runs an attempt at a password or code. Only those that throw count against the limits. */
export async function limitGuesses<Result>(
  parts: Parts,
  request: Request,
  email: string | undefined,
  attempt: () => Promise<Result>,
): Promise<Result> {
  const network = networkOf(parts, request);
  const account = `${network} ${canonicalEmail(email ?? '')}`;
  await guessesAtAccount.spend(parts, account);
  await guessesFromNetwork.spend(parts, network);
  const result = await attempt();
  await Promise.all([guessesAtAccount.refund(parts, account), guessesFromNetwork.refund(parts, network)]);
  return result;
}

export async function limitMails(parts: Parts, request: Request, email: string): Promise<void> {
  const network = networkOf(parts, request);
  await mailsToAddress.spend(parts, `${network} ${canonicalEmail(email)}`);
  await mailsFromNetwork.spend(parts, network);
}
