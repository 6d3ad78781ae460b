import { expect, test } from 'vitest';
import { makeAccount, makeForm, makePage } from '../../../dev/stand-ins/meta';
import { connectMeta, signInToMeta } from '../../../dev/support/connect-meta';
import { addMember } from '../../../dev/support/team';
import { HOUR } from '../../src/core/clock';
import { addAdvertiser, useMetaStack } from './support';

const stack = await useMetaStack();
const { meta } = stack;

/** A colleague has connected the owner's domain, and chosen one of the two Pages that their login reaches. */
async function connectAsColleague() {
  const site = await addAdvertiser(stack);
  const colleague = await addMember(site.user, await stack.addUser());
  const [account, page, otherPage] = [makeAccount(), makePage({ forms: [makeForm()] }), makePage()];
  const person = meta.addPerson({ accounts: [account], pages: [page, otherPage] });
  const { connection } = await connectMeta(colleague, meta, site.domain.id, { account, person });
  await colleague.call('chooseMetaPages', { body: { ...site.query, pageIds: [page.id] } });
  await stack.runDueJobs();
  return { ...site, colleague, connection, account, page, otherPage };
}

test("the owner can neither see nor choose the other accounts and Pages of a colleague's login", async () => {
  const { user, colleague, query, connection, page, otherPage } = await connectAsColleague();
  expect((await colleague.call('listMetaPages', { query })).items).toHaveLength(2);
  expect((await user.call('listMetaPages', { query })).items).toMatchObject([{ id: page.id }]);
  const refusals = [
    await user.refusal('listAdAccounts', { params: { id: connection.id } }),
    await user.refusal('chooseMetaPages', { body: { ...query, pageIds: [otherPage.id] } }),
    await user.refusal('switchMetaPage', { params: { id: otherPage.id }, body: { ...query, enabled: true } }),
  ];
  expect(refusals.map(({ code }) => code)).toEqual(Array(3).fill('not_your_consent'));
});

test("a removed colleague's Page tokens go with their own, and the owner's login takes the Page over", async () => {
  const { user, colleague, domain, account, page, status, connectionNow } = await connectAsColleague();
  await user.call('removeMember', { params: { id: colleague.memberId } });
  meta.calls = [];
  await stack.after(7 * HOUR, 'scheduleLeadPolling', 'scheduleMetaSync', 'watchMetaTokens', 'checkTokenKeys');
  expect(meta.calls).toEqual([expect.stringMatching(/^DELETE .*me\/permissions/)]);
  expect(await connectionNow()).toMatchObject({ status: 'revoked', fault: 'consent_ended' });
  expect((await status()).pages).toMatchObject([{ state: 'no_access' }]);

  await signInToMeta(user, domain.id, meta.addPerson({ accounts: [account], pages: [page] }));
  await stack.runDueJobs();
  expect((await status()).pages).toMatchObject([{ id: page.id, state: 'receiving' }]);
});

test("one client's Page is not taken unasked for another client's ad account", async () => {
  const { user, domain } = await addAdvertiser(stack);
  const [account, otherAccount] = [makeAccount(), makeAccount()];
  const person = meta.addPerson({ accounts: [account, otherAccount], pages: [makePage({ forms: [makeForm()] })] });
  await connectMeta(user, meta, domain.id, { account, person });
  await stack.runDueJobs();

  async function pagesOnceLinkedTo({ id: externalAccountId }, hostname) {
    const query = { domainId: (await user.addDomain({ hostname })).id };
    const [{ id: grantId }] = (await user.call('listConnections', { query })).grants;
    const { id } = await user.call('connectWithGrant', { body: { ...query, grantId } });
    await stack.runDueJobs();
    await user.call('chooseAdAccount', { params: { id }, body: { externalAccountId } });
    await stack.runDueJobs();
    return (await user.call('getMetaStatus', { query })).pages;
  }
  expect(await pagesOnceLinkedTo(otherAccount, 'other-client.example')).toEqual([]);
  expect(await pagesOnceLinkedTo(account, 'same-client.example')).toHaveLength(1);
});
