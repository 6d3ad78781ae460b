import { META_PERMISSIONS, type AdConnection } from '@clickweir/contract';
import { difference } from 'lodash-es';
import {
  makeAccount,
  makeForm,
  makePage,
  type Account,
  type MetaStandIn,
  type PageForm,
  type Person,
} from '../stand-ins/meta';
import type { ApiClient } from './api-client';
import { followCallback } from './connect-google';

export interface MetaConnection extends PageForm {
  connection: AdConnection;
  account: Account;
  person: Person;
}

/** Goes through the dialog, and gives the return address that the browser ends at. Without a person it cancels. */
export async function consentToMeta(
  user: ApiClient,
  domainId: string,
  person?: Person,
  declined: string[] = [],
): Promise<URL> {
  const { url } = await user.call('startMetaConnection', { body: { domainId } });
  const boxes = difference(META_PERMISSIONS, declined).map((permission) => [permission, 'on']);
  const body = new URLSearchParams([...boxes, ['person', person?.id ?? '']]);
  const response = await fetch(url, { method: 'POST', body, redirect: 'manual' });
  const [callback, text] = [response.headers.get('Location'), await response.text()];
  if (!callback) throw new Error(`The dialog refused: ${text}`);
  return followCallback(callback);
}

/** Consents as the person and redeems the claim. On a domain that is already connected, this is a reconnection. */
export async function signInToMeta(
  user: ApiClient,
  domainId: string,
  person: Person,
  declined?: string[],
): Promise<AdConnection> {
  const returned = await consentToMeta(user, domainId, person, declined);
  return user.call('claimConnection', { body: { claim: returned.searchParams.get('claim') ?? '' } });
}

/**
 * Connects an Enterprise user's domain as the app does: consent, claim, choice of account. Whatever is not given is new,
 * and the person then has one Page with one form. Figures and leads follow when the jobs run.
 */
export async function connectMeta(
  user: ApiClient,
  standIn: MetaStandIn,
  domainId: string,
  given: Partial<Omit<MetaConnection, 'connection'>> = {},
): Promise<MetaConnection> {
  const { account = makeAccount(), form = makeForm(), page = makePage({ forms: [form] }) } = given;
  const person = given.person ?? standIn.addPerson({ accounts: [account], pages: [page] });
  const { id } = await signInToMeta(user, domainId, person);
  const connection = await user.call('chooseAdAccount', { params: { id }, body: { externalAccountId: account.id } });
  return { connection, account, person, page, form };
}
