import type { AdConnection } from '@clickweir/contract';
import type { Account, GoogleStandIn, Person } from '../stand-ins/google';
import type { ApiClient } from './api-client';

export interface GoogleConnection {
  connection: AdConnection;
  account: Account;
  person: Person;
}

async function redirectOf(url: string, form?: Record<string, string>): Promise<string> {
  const response = await fetch(url, {
    redirect: 'manual',
    ...(form && { method: 'POST', body: new URLSearchParams(form) }),
  });
  const [location, text] = [response.headers.get('Location'), await response.text()];
  if (!location) throw new Error(`Expected a redirect, and got ${response.status}: ${text}`);
  return location;
}

/** Submits the consent page, and gives the address of the server's callback. An empty form cancels. */
export function answerGoogleConsent(consentUrl: string, form: { email?: string; ads?: 'on' }): Promise<string> {
  return redirectOf(consentUrl, form);
}

/** Calls the server's callback, and gives the return address that it sends the browser on to. */
export async function followCallback(callbackUrl: string): Promise<URL> {
  return new URL(await redirectOf(callbackUrl));
}

/** Consents as the person and redeems the claim. On a domain that is already connected, this is a reconnection. */
export async function signInToGoogle(user: ApiClient, domainId: string, { email }: Person): Promise<AdConnection> {
  const { url } = await user.call('startGoogleConnection', { body: { domainId } });
  const returned = await followCallback(await answerGoogleConsent(url, { email, ads: 'on' }));
  return user.call('claimConnection', { body: { claim: returned.searchParams.get('claim') ?? '' } });
}

/**
 * Connects a domain as the app does: consent, claim, choice of account. The account and the person are new unless
 * given. Figures and blocks follow when the jobs run.
 */
export async function connectGoogle(
  user: ApiClient,
  standIn: GoogleStandIn,
  domainId: string,
  given: { account?: Account; person?: Person } = {},
): Promise<GoogleConnection> {
  const account = given.account ?? standIn.addAccount();
  const person = given.person ?? standIn.addPerson({ accounts: [account] });
  const { id } = await signInToGoogle(user, domainId, person);
  const connection = await user.call('chooseAdAccount', { params: { id }, body: { externalAccountId: account.id } });
  return { connection, account, person };
}
