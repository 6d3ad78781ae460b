import { map } from 'lodash-es';
import { addMember } from '../../../dev/support/team';

/** An owner with two domains. `join` makes a new user a member. */
export async function agencyOn(stack, choices = {}) {
  const owner = await stack.addUser(choices);
  const bakery = await owner.addDomain({ hostname: 'bakery.example' });
  const garage = await owner.addDomain({ hostname: 'garage.example' });
  const join = async (permission = {}, user = {}) => addMember(owner, await stack.addUser(user), permission);
  return { owner, bakery, garage, join };
}

/** The caller's role by hostname. */
export async function rolesOf(client) {
  const { items } = await client.call('listDomains');
  return Object.fromEntries(map(items, ({ hostname, role }) => [hostname, role]));
}

export const blockOn = (domain, value = '203.0.113.9') => ({ body: { domainId: domain.id, kind: 'ip', value } });
