import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { sendFakeClick } from '../../../dev/support/hits';
import { addMember } from '../../../dev/support/team';
import { useGoogleStack } from '../google/support';

const stack = await useGoogleStack();
const { google, addConnectedSite, wait } = stack;

test("the overview's file has a row for each domain that the caller sees, each in its own currency", async () => {
  const user = await stack.addUser();
  const today = stack.clock.now().toISOString().slice(0, 10);
  const sites = [];
  for (const [currency, costMicros] of [
    ['USD', 12_500_000],
    ['BRL', 40_000_000],
  ]) {
    const campaignDays = [{ campaignId: '9', date: today, clicks: 10, costMicros }];
    const account = google.addAccount({ currency, campaigns: [{ id: '9', name: 'Shoes' }], campaignDays });
    sites.push(await addConnectedSite({ user, account }));
    await sendFakeClick(stack.url, sites.at(-1).domain, { ip: '203.0.113.9' });
  }
  await user.addDomain({ hostname: 'new.example', displayName: '=1+1' });
  await wait();
  async function rowsFor(caller, query) {
    const text = await (await caller.send('exportOverview', { query })).text();
    const { data } = Papa.parse(text, { header: true, skipEmptyLines: true });
    return data.map((row) => [row.Name, row['Fake clicks'], row['Spent on fake clicks'], row.Currency].join()).sort();
  }

  expect(await rowsFor(user, {})).toEqual(["'=1+1,0,,", 'Shop,1,1.25,USD', 'Shop,1,4,BRL']);
  const client = await addMember(user, await stack.addUser(), { role: 'viewer', domainIds: [sites[0].domainId] });
  expect(await rowsFor(client, { from: '2027-03-01', to: '2027-03-02' })).toEqual(['Shop,0,0,USD']);
  const { items } = await user.call('listActivity', { query: { domainId: sites[0].domainId } });
  expect(items[0]).toMatchObject({ actor: client.user.email, action: 'file.exported', target: 'overview.csv' });
  expect((await user.refusal('exportOverview', { query: { from: today } })).status).toBe(422);
});
