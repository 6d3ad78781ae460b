import fc from 'fast-check';
import { difference, filter, map, times, uniq } from 'lodash-es';
import { expect, it } from 'vitest';
import { addMember } from '../../../dev/support/team';
import { accessLost } from '../../src/accounts/domains/events';
import { subscriptionsOf } from '../../src/core/events';
import { useStack } from '../support/use-stack';

const stack = await useStack();
const announced = [];
subscriptionsOf(stack.deps).push(
  accessLost.subscribe(async (_deps, { userId, domainIds }) => announced.push(...domainIds.map((id) => userId + id))),
);

const PEOPLE = 3;
const step = fc.record({
  action: fc.constantFrom('invite', 'accept', 'change', 'remove', 'handOver', 'handOver'),
  who: fc.nat(PEOPLE - 1),
  which: fc.nat(5),
  domain: fc.nat(PEOPLE - 1),
  allDomains: fc.boolean(),
  role: fc.constantFrom('viewer', 'manager'),
});
const steps = fc.array(step, { minLength: 20, maxLength: 20 });

/** Each owns a domain, and has the next person on all of theirs and the one before on just that domain. */
async function circleOfOwners() {
  const people = await Promise.all(times(PEOPLE, () => stack.addUser()));
  const domains = await Promise.all(
    people.map((person, index) => person.addDomain({ hostname: `shop${index}.example` })),
  );
  for (const [index, person] of people.entries()) {
    await addMember(person, people[(index + 1) % PEOPLE]);
    await addMember(person, people.at(index - 1), { role: 'viewer', domainIds: [domains[index].id] });
  }
  return { people, ids: map(domains, 'id') };
}

async function take({ people, ids }, { action, who, which, domain, allDomains, role }) {
  const person = people[who];
  const { items } = await person.call(action === 'accept' ? 'listInvitations' : 'listMembers');
  const params = { id: items[which % items.length]?.id ?? ids[0] };
  const permission = { role, domainIds: allDomains ? null : [ids[domain]] };
  const calls = {
    invite: ['inviteMember', { body: { ...permission, email: people[which % PEOPLE].user.email } }],
    accept: ['acceptInvitation', { params }],
    change: ['updateMember', { params, body: permission }],
    remove: ['removeMember', { params }],
    handOver: ['handOverDomain', { params: { id: ids[domain] }, body: { memberId: params.id } }],
  };
  expect((await person.send(...calls[action])).status).toBeLessThan(500);
}

/** Checks that each domain has one owner and nobody has two roles on it, and gives who has which domain. */
async function checkRoles({ people, ids }) {
  const lists = people.map(async ({ call, user }) =>
    (await call('listDomains')).items.map(({ id, role }) => ({ id, role, pair: user.id + id })),
  );
  const held = (await Promise.all(lists)).flat();
  expect(map(filter(held, { role: 'owner' }), 'id').sort()).toEqual(ids.toSorted());
  expect(map(held, 'pair')).toEqual(uniq(map(held, 'pair')));
  return map(held, 'pair');
}

it('announces exactly the access that is lost, through any series of changes', () =>
  fc.assert(
    fc.asyncProperty(steps, async (series) => {
      const circle = await circleOfOwners();
      let before = await checkRoles(circle);
      for (const next of series) {
        announced.length = 0;
        await take(circle, next);
        const after = await checkRoles(circle);
        expect(announced.toSorted()).toEqual(difference(before, after).sort());
        before = after;
      }
    }),
    { numRuns: 4 },
  ));

it('keeps the roles sound when the changes all come at once', () =>
  fc.assert(
    fc.asyncProperty(steps, async (series) => {
      const circle = await circleOfOwners();
      await Promise.all(series.map((next) => take(circle, next)));
      await checkRoles(circle);
    }),
    { numRuns: 4 },
  ));
