import { canonicalTimeZone, connectionFieldErrors, type AccountRefusal, type AdAccount } from '@clickweir/contract';
import { compact, sortBy, uniqBy } from 'lodash-es';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import type { Static } from 'typebox';
import { MINUTE } from '../../core/clock';
import { perServer, type Dependencies } from '../../core/dependencies';
import type { ConnectionRow } from '../../protection/connections/model';
import { isChoosable, type PlatformAdapter, type ReachedAccount } from '../../protection/connections/platform';
import { accessAccount, callGoogle, type AccountAccess } from './access';
import type { AccountPath } from './client';
import { createOperation } from './exclusions/notation';
import { asGoogleFailure, GoogleFailure } from './failure';
import { clientsQuery, customerQuery, type Customer } from './queries';

type Customer = Static<typeof Customer>;

interface Found {
  path: AccountPath;
  account: AdAccount;
}

const STATE_OF_STATUS = new Map<unknown, AdAccount['state']>([
  ['CANCELED', 'cancelled'],
  ['SUSPENDED', 'suspended'],
  ['CLOSED', 'closed'],
]);
const DOCUMENTATION_ADDRESS = '192.0.2.1';

// Test accounts report themselves as closed.
const stateOf = ({ testAccount, status }: Customer): AdAccount['state'] =>
  testAccount ? 'test' : (STATE_OF_STATUS.get(status) ?? 'active');
const nameOf = (id: string, { descriptiveName }: Customer): string =>
  descriptiveName || id.replace(/^(\d{3})(\d{3})(\d{4})$/, '$1-$2-$3');
const currencyOf = ({ currencyCode = '' }: Customer): string | null =>
  /^[A-Z]{3}$/.test(currencyCode) ? currencyCode : null;

function found(path: AccountPath, customer: Customer, managerName: string | null, state = stateOf(customer)): Found {
  const id = path.customerId;
  return {
    path,
    account: { externalAccountId: id, name: nameOf(id, customer), currency: currencyOf(customer), managerName, state },
  };
}

function refusalOf({ meaning }: GoogleFailure): AccountRefusal | undefined {
  return connectionFieldErrors.find((refusal) => meaning.kind === 'fault' && meaning.fault === refusal);
}

export async function readCustomer(access: AccountAccess): Promise<Customer> {
  const [row] = await access.search(customerQuery);
  if (!row) throw new GoogleFailure('Google did not describe the account');
  return row.customer;
}

/** The account itself or, for a manager, every ad account below it. */
async function explore(access: AccountAccess): Promise<Found[]> {
  const { customerId } = access;
  const customer = await readCustomer(access);
  if (!customer.manager) return [found({ customerId, managerId: null }, customer, null)];
  const clients = (await access.search(clientsQuery))
    .map((row) => row.customerClient)
    .filter(({ manager }) => !manager);
  return clients.map((client) =>
    found({ customerId: String(client.id), managerId: customerId }, client, nameOf(customerId, customer)),
  );
}

function listDirectIds(deps: Dependencies, connection: ConnectionRow): Promise<string[]> {
  return callGoogle(deps, connection, { purpose: 'requested' }, (client, token) => client.listCustomers(token));
}

/** An account that cannot be read hides no other. Its failure is thrown only when there is nothing else to offer. */
async function discover(deps: Dependencies, connection: ConnectionRow): Promise<Found[]> {
  const failures: GoogleFailure[] = [];
  const all = await pLimit(8).map(await listDirectIds(deps, connection), (customerId) => {
    const path = { customerId, managerId: null };
    return explore(accessAccount(deps, connection, path, 'requested')).catch((error: unknown) => {
      const failure = asGoogleFailure(error);
      const refusal = refusalOf(failure);
      if (!refusal) failures.push(failure);
      return [found(path, {}, null, refusal === 'account_inactive' ? 'cancelled' : 'unreachable')];
    });
  });
  if (failures[0] && !all.flat().some(({ account }) => isChoosable(account.state))) throw failures[0];
  const directFirst = sortBy(
    all.flat(),
    ({ account }) => account.state === 'unreachable',
    ({ path }) => path.managerId !== null,
  );
  return uniqBy(directFirst, ({ path }) => path.customerId);
}

// A listing costs an operation for each account, and the picker asks again with every search and page.
const recentListings = perServer(
  (deps) =>
    new LRUCache<string, Found[], ConnectionRow>({
      max: 200,
      ttl: 2 * MINUTE,
      ttlAutopurge: true,
      async fetchMethod(_key, _stale, { context, options }) {
        const listing = await discover(deps, context);
        if (listing.some(({ account }) => account.state === 'unreachable')) options.ttl = MINUTE / 6;
        return listing;
      },
    }),
);

export function listAccounts(deps: Dependencies, connection: ConnectionRow): Promise<Found[]> {
  return recentListings(deps).forceFetch(`${connection.id} ${connection.grantId}`, { context: connection });
}

async function findPath(
  deps: Dependencies,
  connection: ConnectionRow,
  customerId: string,
): Promise<AccountPath | undefined> {
  if ((await listDirectIds(deps, connection)).includes(customerId)) return { customerId, managerId: null };
  return (await listAccounts(deps, connection)).find(({ path }) => path.customerId === customerId)?.path;
}

/** Fails when the account serves no ads. */
export async function describeAccount(access: AccountAccess): Promise<ReachedAccount> {
  const customer = await readCustomer(access);
  const { manager, autoTaggingEnabled, finalUrlSuffix = '', trackingUrlTemplate = '', timeZone = '' } = customer;
  if (manager) throw new GoogleFailure('A manager account has no ads', { kind: 'fault', fault: 'account_unreachable' });
  const state = stateOf(customer);
  if (!isChoosable(state)) {
    throw new GoogleFailure(`The account is ${state}`, { kind: 'fault', fault: 'account_inactive' });
  }
  const sendsKeyword = /\b(utm_term|keyword)=\{keyword\}/i.test(`${finalUrlSuffix} ${trackingUrlTemplate}`);
  return {
    externalAccountId: access.customerId,
    managerId: access.managerId,
    accountName: nameOf(access.customerId, customer),
    currency: currencyOf(customer),
    timeZone: canonicalTimeZone(timeZone),
    warnings: compact([!autoTaggingEnabled && 'auto_tagging_off', !sendsKeyword && 'url_suffix_missing'] as const),
  };
}

/**
 * Rehearses a change to the exclusion list. Fails when the person, or the state of the account, would stop it, and
 * gives the failure when Google merely did not answer properly.
 */
export async function rehearseChange(access: AccountAccess): Promise<GoogleFailure | undefined> {
  const failure = await access.validate(createOperation(DOCUMENTATION_ADDRESS)).catch(asGoogleFailure);
  if (failure && ['fault', 'token_dead', 'quota'].includes(failure.meaning.kind)) throw failure;
  return failure?.meaning.kind === 'uncertain' ? failure : undefined;
}

export async function checkWriteAccess(access: AccountAccess): Promise<void> {
  await rehearseChange(access);
}

export const inspectAccount: PlatformAdapter['inspectAccount'] = async (deps, connection, typedId) => {
  const customerId = typedId.replace(/[\s-]/g, '');
  const path = /^\d+$/.test(customerId) && (await findPath(deps, connection, customerId));
  if (!path) return 'account_unreachable';

  const access = accessAccount(deps, connection, path, 'requested');
  let account: ReachedAccount | undefined;
  try {
    account = await describeAccount(access);
    await checkWriteAccess(access);
    return account;
  } catch (error) {
    const failure = asGoogleFailure(error);
    const refusal = refusalOf(failure);
    if (refusal) return refusal;
    if (account && failure.meaning.kind === 'fault') return { ...account, fault: failure.meaning.fault };
    throw failure;
  }
};
