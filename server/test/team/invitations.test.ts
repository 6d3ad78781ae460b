import { randomUUID } from 'node:crypto';
import { INVITATION_DAYS, MAX_MEMBERS } from '@clickweir/contract';
import { Command } from 'commander';
import { omit, times } from 'lodash-es';
import { describe, expect, it, onTestFinished } from 'vitest';
import { apiClient } from '../../../dev/support/api-client';
import { accountCommands } from '../../src/accounts/users/commands';
import { members } from '../../src/accounts/users/members';
import { DAY } from '../../src/core/clock';
import { useStack } from '../support/use-stack';
import { agencyOn, rolesOf } from './support';

const stack = await useStack({ settings: { SIGN_UP: 'closed' } });
const { anonymous } = stack;
const password = 'a long enough password';
const newAddress = () => `${randomUUID()}@client.example`;
const invite = (owner, email, rest = {}) =>
  owner.call('inviteMember', { body: { email, role: 'manager', domainIds: null, ...rest } });

async function nextMail(email) {
  await stack.runDueJobs();
  const mail = await stack.mail.next(email);
  return { ...mail, token: /token=([\w-]+)/.exec(mail.text)[1] };
}

describe('an invitation', () => {
  it('opens nothing until it is accepted, and then later domains too', async () => {
    const { owner } = await agencyOn(stack);
    const colleague = await stack.addUser();
    const { id } = await invite(owner, `  ${colleague.user.email.toUpperCase()} `);
    expect(await rolesOf(colleague)).toEqual({});
    expect((await colleague.call('listInvitations')).items).toMatchObject([
      { id, ownerEmail: owner.user.email, allDomains: true, hostnames: ['bakery.example', 'garage.example'] },
    ]);

    await Promise.all(times(2, () => colleague.call('acceptInvitation', { params: { id } })));
    await owner.addDomain({ hostname: 'later.example' });
    expect(await rolesOf(colleague)).toEqual({
      'bakery.example': 'manager',
      'garage.example': 'manager',
      'later.example': 'manager',
    });
    expect((await colleague.call('listInvitations')).items).toEqual([]);
    expect((await owner.call('listMembers')).items).toMatchObject([{ email: colleague.user.email, status: 'active' }]);
  });

  it('can be accepted or declined by its addressee alone', async () => {
    const { owner } = await agencyOn(stack);
    const [invited, stranger] = [await stack.addUser(), await stack.addUser()];
    const params = { id: (await invite(owner, invited.user.email)).id };
    for (const name of ['acceptInvitation', 'declineInvitation']) {
      for (const other of [stranger, owner])
        expect(await other.refusal(name, { params })).toMatchObject({ status: 404 });
    }
    await invited.call('declineInvitation', { params });
    expect(await invited.refusal('acceptInvitation', { params })).toMatchObject({ status: 404 });
    expect((await owner.call('listMembers')).items).toEqual([]);
  });

  it('looks the same to the owner with or without an account behind it', async () => {
    const { owner } = await agencyOn(stack);
    const answers = [await invite(owner, (await stack.addUser()).user.email), await invite(owner, newAddress())];
    await stack.runDueJobs();
    const shown = [...answers, ...(await owner.call('listMembers')).items].map((entry) => omit(entry, 'id', 'email'));
    expect(shown).toEqual(times(4, () => shown[0]));
  });

  it("is mailed in the addressee's language, or else in the owner's", async () => {
    const { owner, bakery } = await agencyOn(stack, { locale: 'pt-BR' });
    const [known, unknown] = [(await stack.addUser({ locale: 'en' })).user.email, newAddress()];
    for (const email of [known, unknown]) await invite(owner, email, { role: 'viewer', domainIds: [bakery.id] });
    const [english, portuguese] = [await nextMail(known), await nextMail(unknown)];
    expect(english.subject).toBe(`${owner.user.email} invites you to Clickweir`);
    expect(english.text).toMatch(/As a viewer.*The invitation is for bakery\.example\./s);
    expect(portuguese.text).toMatch(/Como leitor.*O convite vale para bakery\.example\./s);
  });

  it('expires, works again once renewed, and is forgotten after a month', async () => {
    const { owner } = await agencyOn(stack);
    const late = await stack.addUser();
    const [{ id }] = [await invite(owner, late.user.email), await invite(owner, newAddress())];
    const { token } = await nextMail(late.user.email);
    stack.clock.advance(INVITATION_DAYS * DAY);
    expect(await late.refusal('acceptInvitation', { params: { id } })).toMatchObject({ code: 'invitation_expired' });
    expect(await anonymous.refusal('previewInvitation', { body: { token } })).toMatchObject({ status: 410 });
    expect((await late.call('listInvitations')).items).toEqual([]);
    expect((await owner.call('listMembers')).items).toMatchObject([{ status: 'expired' }, { status: 'expired' }]);

    expect(await invite(owner, late.user.email)).toMatchObject({ id, status: 'invited' });
    expect(await anonymous.call('previewInvitation', { body: { token } })).toMatchObject({ id, hasAccount: true });
    await late.call('acceptInvitation', { params: { id } });
    stack.clock.advance(31 * DAY);
    await stack.runJob('deleteOldInvitations');
    expect(await members(stack.deps.db).findAll({ where: { ownerId: owner.user.id }, raw: true })).toMatchObject([
      { id },
    ]);
  });

  it.each([
    ['it is withdrawn', ({ owner }, id) => owner.call('removeMember', { params: { id } })],
    ['its one domain is deleted', ({ owner, bakery }) => owner.call('deleteDomain', { params: { id: bakery.id } })],
    ["the owner's account is deleted", ({ owner }) => owner.call('deleteMe')],
  ])('makes no account once %s', async (_name, end) => {
    const agency = await agencyOn(stack);
    const email = newAddress();
    const { id } = await invite(agency.owner, email, { domainIds: [agency.bakery.id] });
    const { token } = await nextMail(email);
    await anonymous.call('requestLink', { body: { email } });
    const signInLink = await nextMail(email);
    await end(agency, id);
    expect(await anonymous.refusal('joinByInvitation', { body: { token, password } })).toMatchObject({ status: 401 });
    expect(await anonymous.refusal('redeemLink', { body: { token: signInLink.token } })).toMatchObject({ status: 401 });
  });

  it('never opens an account that exists, nor changes its password', async () => {
    const { owner } = await agencyOn(stack);
    const { email } = (await stack.addUser()).user;
    await invite(owner, email);
    const body = { token: (await nextMail(email)).token, password };
    expect(await anonymous.refusal('joinByInvitation', { body })).toMatchObject({ code: 'account_exists' });
    expect(await anonymous.refusal('login', { body: { email, password } })).toMatchObject({ status: 401 });
  });

  it('gives a member a second role only on other domains', async () => {
    const { owner, bakery, garage, join } = await agencyOn(stack);
    const member = await join({ role: 'viewer', domainIds: [bakery.id] });
    const { email } = member.user;
    await expect(invite(owner, email)).rejects.toThrow('duplicate_member');
    await expect(invite(owner, email, { domainIds: [bakery.id.toUpperCase()] })).rejects.toThrow('duplicate_member');
    await expect(invite(owner, owner.user.email)).rejects.toThrow('duplicate_member');

    const params = { id: (await invite(owner, email, { domainIds: [garage.id] })).id };
    await member.call('acceptInvitation', { params });
    expect(await owner.refusal('updateMember', { params, body: { domainIds: null } })).toMatchObject({ status: 409 });
    expect(await rolesOf(member)).toEqual({ 'bakery.example': 'viewer', 'garage.example': 'manager' });
  });

  it('is refused past the limits of mails to one address, and of members', async () => {
    const { owner } = await agencyOn(stack);
    const email = newAddress();
    await Promise.all(times(20, () => invite(owner, email)));
    await expect(invite(owner, email)).rejects.toThrow('rate_limited');

    const now = stack.clock.now();
    const entry = { ownerId: owner.user.id, role: 'viewer', createdAt: now, expiresAt: now };
    await members(stack.deps.db).bulkCreate(times(MAX_MEMBERS - 1, () => ({ ...entry, email: newAddress() })));
    await expect(invite(owner, newAddress())).rejects.toThrow('too_many_members');
    expect((await owner.call('listMembers')).items).toHaveLength(MAX_MEMBERS);
  });
});

describe('on a closed server, someone without an account', () => {
  const ownDomain = { body: { hostname: 'own.example', displayName: 'Own' } };

  async function joinedGuest() {
    const { owner, bakery } = await agencyOn(stack);
    const email = newAddress();
    await invite(owner, email, { role: 'viewer', domainIds: [bakery.id] });
    const { token } = await nextMail(email);
    expect(await anonymous.call('previewInvitation', { body: { token } })).toMatchObject({ email, hasAccount: false });
    const signIn = await anonymous.call('joinByInvitation', { body: { token, password, locale: 'pt-BR' } });
    return { ...apiClient(stack.url, signIn.token), user: signIn.user, link: token };
  }

  it('joins by the link, once', async () => {
    const guest = await joinedGuest();
    expect(await rolesOf(guest)).toEqual({ 'bakery.example': 'viewer' });
    const signIn = await anonymous.call('login', { body: { email: guest.user.email, password } });
    expect(signIn.user).toMatchObject({ locale: 'pt-BR', mayAddDomains: false });
    const again = await anonymous.refusal('joinByInvitation', { body: { token: guest.link, password } });
    expect(again.code).toBe('invalid_link');
  });

  it('can also come in by a sign-in link, and then accept', async () => {
    const { owner } = await agencyOn(stack);
    const email = newAddress();
    const { id } = await invite(owner, email);
    await nextMail(email);
    await anonymous.call('requestLink', { body: { email } });
    const { token, user } = await anonymous.call('redeemLink', { body: { token: (await nextMail(email)).token } });
    expect(user.mayAddDomains).toBe(false);
    expect((await apiClient(stack.url, token).call('listInvitations')).items).toMatchObject([{ id }]);
  });

  it('adds no domain and invites nobody, even after leaving, until the operator allows it', async () => {
    const guest = await joinedGuest();
    const [{ id }] = (await guest.call('listMemberships')).items;
    await guest.call('leaveMembership', { params: { id } });
    expect(await guest.refusal('createDomain', ownDomain)).toMatchObject({ status: 403, code: 'invited_only' });
    await expect(invite(guest, newAddress())).rejects.toThrow('role_required');

    const admin = new Command();
    accountCommands(admin, (work) => work(stack.deps));
    await admin.parseAsync(['user:allow-domains', guest.user.email], { from: 'user' });
    expect(await guest.call('createDomain', ownDomain)).toMatchObject({ role: 'owner' });
  });

  it('adds domains once sign-up is open', async () => {
    const guest = await joinedGuest();
    stack.deps.settings.SIGN_UP = 'open';
    onTestFinished(() => void (stack.deps.settings.SIGN_UP = 'closed'));
    expect(await guest.call('createDomain', ownDomain)).toMatchObject({ role: 'owner' });
  });
});
