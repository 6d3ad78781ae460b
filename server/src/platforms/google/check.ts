import { networkHolds } from '@clickweir/contract';
import type { Command } from 'commander';
import ipaddr from 'ipaddr.js';
import type { Dependencies } from '../../core/dependencies';
import type { WithDependencies } from '../../core/module';
import { connections } from '../../protection/connections/model';
import { accessAccount, type AccountAccess } from './access';
import { valueOfEntry } from './exclusions/notation';
import { asGoogleFailure } from './failure';
import type { Operation } from './mutate-outcomes';
import { exclusionsQuery } from './queries';

type Print = (line: string) => void;

// Documentation addresses, which no visitor has.
const TRIAL_RANGES = ['192.0.2.0/24', '2001:db8:c11c::/48'];
const TRIALS: [what: string, ipAddress: string][] = [
  ['a bare IPv4 address', '192.0.2.1'],
  ['the same address again', '192.0.2.1'],
  ['an IPv4 address with /32', '192.0.2.2/32'],
  ['an IPv4 /28', '192.0.2.16/28'],
  ['an IPv6 address with /128', '2001:db8:c11c::1/128'],
  ['an IPv6 /64', '2001:db8:c11c:1::/64'],
  ['a wildcard', '192.0.2.*'],
  ['a range with host bits set', '192.0.2.77/28'],
];

function isTrialValue(ipAddress: string): boolean {
  const value = valueOfEntry(ipAddress);
  return (
    (ipaddr.isValid(value) || ipaddr.isValidCIDR(value)) && TRIAL_RANGES.some((range) => networkHolds(range, value))
  );
}

/** Resource names and values of the entries inside the trial ranges. */
async function readTrialEntries(access: AccountAccess): Promise<[name: string, ipAddress: string][]> {
  return (await access.search(exclusionsQuery))
    .map(({ customerNegativeCriterion: entry }): [string, string] => [
      entry.resourceName,
      entry.ipBlock?.ipAddress ?? '',
    ])
    .filter(([, ipAddress]) => isTrialValue(ipAddress));
}

async function attempt(access: AccountAccess, operation: Operation): Promise<string> {
  const [outcome] = await access.mutate([operation]).catch((error: unknown) => [asGoogleFailure(error)]);
  return typeof outcome === 'string' ? `accepted as ${outcome}` : `failed with ${outcome?.message}`;
}

async function cleanUp(access: AccountAccess, print: Print): Promise<void> {
  const made = await readTrialEntries(access);
  for (const [remove, ipAddress] of made)
    print(`Read back ${ipAddress}; removing it: ${await attempt(access, { remove })}`);
  if (made[0]) print(`Removing ${made[0][1]} again: ${await attempt(access, { remove: made[0][0] })}`);

  const left = (await readTrialEntries(access)).map(([, ipAddress]) => ipAddress);
  if (left.length > 0) throw new Error(`Remove these from the account's IP exclusions by hand: ${left.join(', ')}.`);
  print('The exclusion list is as it was.');
}

/** Tries what Google's documentation leaves open about exclusions, with the token of a connection to that account. */
export async function checkAccount(deps: Dependencies, typedId: string, print: Print): Promise<void> {
  const customerId = typedId.replaceAll('-', '');
  const connection = await connections(deps.db).findOne({
    where: { platform: 'google', externalAccountId: customerId, status: 'connected' },
    raw: true,
  });
  if (!connection) throw new Error(`No domain has a working connection to ${typedId}. Connect it in the app first.`);
  const access = accessAccount(deps, connection, { customerId, managerId: connection.managerId }, 'requested');

  const [inTheWay] = await readTrialEntries(access);
  if (inTheWay)
    throw new Error(`The check uses ${TRIAL_RANGES.join(' and ')}, and the list already holds ${inTheWay[1]}.`);
  try {
    for (const [what, ipAddress] of TRIALS) {
      print(`Creating ${what} (${ipAddress}): ${await attempt(access, { create: { ipBlock: { ipAddress } } })}`);
    }
  } finally {
    await cleanUp(access, print);
  }
}

export function googleCommands(program: Command, withDependencies: WithDependencies): void {
  program
    .command('google:check <customer-id>')
    .description('add and remove documentation addresses on a connected account, and print what Google did')
    .action((customerId: string) => withDependencies((deps) => checkAccount(deps, customerId, console.log)));
}
