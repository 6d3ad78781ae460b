import fc from 'fast-check';
import { map, range } from 'lodash-es';
import { describe, expect, test } from 'vitest';
import { makeForm, makePage, newId } from '../../../dev/stand-ins/meta';
import { postSigned, updateOf } from '../../../dev/stand-ins/meta/webhook';
import { DAY, MINUTE, SECOND, shift } from '../../src/core/clock';
import { select } from '../../src/core/db/sql';
import { ANA, useMetaStack } from './support';

const stack = await useMetaStack();
const { meta, clock, connect, after } = stack;
const waitingDeliveries = () => select(stack.deps.db, 'select * from lead_deliveries');

/** Gives the lead as the API then lists it. */
async function submit(shop, answers, facts) {
  const { id } = await meta.submitLead(shop, answers, facts);
  await after(SECOND);
  return (await shop.leads()).find(({ externalId }) => externalId === id);
}

describe('the webhook', () => {
  test('answers the handshake only for the right token', async () => {
    const shake = (token) =>
      stack.anonymous.send('verifyMetaWebhook', {
        query: { 'hub.mode': 'subscribe', 'hub.verify_token': token, 'hub.challenge': '0158201444' },
      });
    expect(await (await shake(meta.settings.META_VERIFY_TOKEN)).text()).toBe('0158201444');
    expect(map(await Promise.all([shake('wrong'), shake()]), 'status')).toEqual([403, 403]);
  });

  test('a bad or missing signature gets 401 and stores nothing', async () => {
    const shop = await connect();
    const body = updateOf(shop, [meta.addLead(shop.form, ANA)]);
    const answers = [
      await postSigned(meta, body, 'another secret'),
      await stack.anonymous.send('receiveMetaWebhook', { body }),
    ];
    expect(map(answers, 'status')).toEqual([401, 401]);
    expect(await waitingDeliveries()).toEqual([]);
  });

  test('a signed body of any shape is accepted, and one that is no JSON is not', async () => {
    const { page } = await connect();
    const around = (value) => ({
      object: 'page',
      entry: [value, { id: page.id, changes: [value, { field: 'leadgen', value }] }],
    });
    const accepted = fc.asyncProperty(fc.oneof(fc.jsonValue(), fc.jsonValue().map(around)), async (update) => {
      const response = await postSigned(meta, JSON.stringify(update ?? {}));
      expect([response.status, await response.text()]).toEqual([200, 'OK']);
    });
    await fc.assert(accepted, { numRuns: 30 });
    expect((await postSigned(meta, '['.repeat(500_000))).status).toBe(400);
  });

  test('each lead arrives and is pushed once, through duplicates, polling and ids that differ in the 17th digit', async () => {
    const [shop, bystander] = [await connect(), await connect()];
    const ids = ['12345678901234567', '12345678901234568'];
    const sent = ids.map((id) => meta.addLead(shop.form, ANA, { id }));
    await Promise.all([meta.announce(shop, [...sent, ...sent]), meta.announce(shop, sent.toReversed())]);
    await after(0, 'scheduleLeadPolling');
    await meta.announce(shop, sent);
    await after(5 * MINUTE, 'scheduleLeadPolling');

    const leads = await shop.leads();
    expect(map(leads, 'externalId').sort()).toEqual(ids);
    expect(map(shop.pushes(), 'data.targetId').sort()).toEqual(map(leads, 'id').sort());
    expect(JSON.stringify(shop.pushes())).not.toContain('Ana');
    expect(await bystander.leads()).toEqual([]);
  });

  test('throttling and nonsense delay a lead and lose nothing; an id that cannot be fetched is given up', async () => {
    const shop = await connect();
    const lead = meta.addLead(shop.form, ANA);
    const answers = [{ code: 32, waitMinutes: 2 }, { body: '<html>Sorry' }, { body: '{"id":[]}' }, { code: 2 }];
    meta.faults.push(...answers.map((answer) => ({ on: lead.id, answer, times: 1 })));
    await meta.announce(shop, [lead, { ...lead, id: '444444444444' }]);
    await after(0);
    await after(MINUTE);
    expect(meta.calls.filter((call) => call.includes(lead.id))).toHaveLength(1);
    for (let turn = 0; turn < 4; turn += 1) await after(MINUTE);
    expect([(await shop.leads()).length, shop.pushes().length, await waitingDeliveries()]).toEqual([1, 1, []]);
  });
});

describe('polling', () => {
  test('the first import is silent, and a lead that the webhook misses later is pushed', async () => {
    meta.largestPage = 4;
    const form = makeForm();
    for (const daysAgo of [...range(10), 91])
      meta.addLead(form, ANA, { createdAt: shift(clock.now(), -daysAgo * DAY) });
    const shop = await connect({ form });
    expect([(await shop.leads()).length, await shop.notices('lead')]).toEqual([10, []]);

    const newer = makeForm({ name: 'Newer' });
    shop.page.forms.push(newer);
    for (const target of [form, newer]) meta.addLead(target, ANA);
    await after(5 * MINUTE, 'scheduleLeadPolling');
    expect([(await shop.leads()).length, shop.pushes().length]).toEqual([12, 2]);
  });

  test('a form that cannot be read keeps no other form’s leads from being pushed', async () => {
    const shop = await connect();
    const [broken, form] = [makeForm({ id: '1001' }), makeForm({ id: '1002' })];
    const page = makePage({ forms: [broken, form] });
    shop.person.pages.push(page);
    meta.faults = [{ on: `${broken.id}/leads`, answer: { code: 200 } }];
    await shop.user.call('chooseMetaPages', { body: { ...shop.query, pageIds: [page.id] } });
    await after(0);

    meta.faults[0].answer = { code: 1 };
    meta.addLead(form, ANA);
    await expect(after(5 * MINUTE, 'scheduleLeadPolling')).rejects.toThrow('error 1/0');
    await after(0);
    expect(map(shop.pushes(), 'data.kind')).toEqual(['leadsStopped', 'lead']);
  });

  test('a Page that shuts the app out says so, and catches up when it is let in', async () => {
    const shop = await connect();
    shop.page.leadsDenied = true;
    await meta.submitLead(shop, ANA);
    await after(0);
    expect(await shop.troubles()).toContain('leadsStopped');
    await after(5 * MINUTE, 'scheduleLeadPolling');
    expect(await shop.notices('leadsStopped')).toMatchObject([{ body: expect.stringContaining('The Shop') }]);
    expect((await shop.status()).pages).toMatchObject([
      { state: 'no_access', message: expect.stringContaining('Access') },
    ]);
    shop.page.leadsDenied = false;
    await after(180 * MINUTE, 'scheduleLeadPolling');
    expect([(await shop.status()).pages[0].state, (await shop.leads()).length]).toEqual(['receiving', 1]);
    expect(await shop.troubles()).not.toContain('leadsStopped');
  });

  test('an archived form gets its last reading even when the first try fails, and no more', async () => {
    const form = makeForm();
    const shop = await connect({ form });
    meta.addLead(form, ANA);
    form.status = 'ARCHIVED';
    meta.faults = [{ on: `${form.id}/leads`, answer: { code: 32 }, times: 1 }];
    for (let turn = 0; turn < 4; turn += 1) await after(180 * MINUTE, 'scheduleLeadPolling');
    expect(await shop.leads()).toHaveLength(1);
    expect(meta.calls.filter((call) => call === `GET ${form.id}/leads`)).toHaveLength(3);
  });

  test('a quiet form is read every two hours, and often again after a lead', async () => {
    const form = makeForm();
    meta.addLead(form, ANA, { createdAt: shift(clock.now(), -30 * DAY) });
    const shop = await connect({ form });
    meta.addLead(form, ANA, { createdAt: shift(clock.now(), 100 * MINUTE) });
    const reads = () => meta.calls.filter((call) => call === `GET ${form.id}/leads`).length;
    for (let turn = 0; turn < 8; turn += 1) await after(15 * MINUTE, 'scheduleLeadPolling');
    expect([reads(), shop.pushes().length]).toEqual([2, 1]);
    await after(5 * MINUTE, 'scheduleLeadPolling');
    expect(reads()).toBe(3);
  });

  test.each([
    { spent: 2500, calls: 4, minutes: 30 },
    { spent: 3700, calls: 2, minutes: 120 },
    { spent: 4800, calls: 1, minutes: 1435 },
  ])(
    'with $spent of a Page’s 4,800 calls spent, it makes $calls and waits $minutes minutes',
    async ({ spent, calls, minutes }) => {
      const { page } = await connect({ page: makePage({ forms: range(3).map(() => makeForm()) }) });
      page.leadCalls = range(spent).map(() => clock.now().getTime());
      meta.calls = [];
      await after(5 * MINUTE, 'scheduleLeadPolling');
      await after((minutes - 1) * MINUTE, 'scheduleLeadPolling');
      expect(meta.calls).toHaveLength(calls);
      await after(MINUTE, 'scheduleLeadPolling');
      expect(meta.calls.length).toBeGreaterThan(calls);
    },
  );

  test('Pages that are switched at the same moment are all kept', async () => {
    const { user, query, person, page, status } = await connect();
    const added = range(4).map(() => makePage());
    person.pages.push(...added);
    const flip = ({ id }, enabled) => user.call('switchMetaPage', { params: { id }, body: { ...query, enabled } });
    await Promise.all([flip(page, false), ...added.map((other) => flip(other, true))]);
    expect(map((await status()).pages, 'id').sort()).toEqual(map(added, 'id').sort());
  });

  test('a Page that Meta does not offer is not found', async () => {
    const { user, query } = await connect();
    const input = { params: { id: makePage().id }, body: { ...query, enabled: true } };
    expect(await user.refusal('switchMetaPage', input)).toMatchObject({ status: 404 });
  });
});

describe('a lead', () => {
  test('with missing, repeated, renamed and very long fields is kept whole, in the form’s order', async () => {
    const questions = [
      { key: 'quem', label: 'Como você se chama?', type: 'FULL_NAME' },
      { key: 'contato', label: 'Onde respondemos?', type: 'EMAIL' },
      { key: '2', label: 'Cores', type: 'CUSTOM', options: [{ key: 'azul_claro', value: 'Azul claro' }] },
      { key: 'vazio', label: 'Opcional', type: 'CUSTOM' },
    ];
    const shop = await connect();
    const form = makeForm({ name: 'Orçamento', locale: 'pt_BR', questions });
    shop.page.forms.push(form);
    const long = `<b>$1 'é'</b> :x \\ `.repeat(10_000);
    const fields = [
      { name: '__proto__', values: [long] },
      { name: '2', values: ['azul_claro', 7] },
      { name: 'vazio' },
      { name: 'contato', values: ['kaua@mailinator.com'] },
      { name: '2', values: ['a\0b'] },
      { name: 'quem', values: ['Kauã Vaz'] },
    ];
    const lead = await submit(
      { ...shop, form },
      {},
      { fields, consents: [{ checkbox_key: 'news_ok', is_checked: '1' }] },
    );

    expect(lead.answers.map(({ label, values }) => [label, ...values])).toEqual([
      ['Como você se chama?', 'Kauã Vaz'],
      ['Onde respondemos?', 'kaua@mailinator.com'],
      ['Cores', 'Azul claro', '7', 'a\uFFFDb'],
      ['Opcional'],
      [expect.stringContaining('proto'), long],
      ['News ok', '✓'],
    ]);
    expect(Object.keys(lead.fields)).toHaveLength(6);
    expect(lead).toMatchObject({ name: 'Kauã Vaz', formName: 'Orçamento', reasons: [{ code: 'email_disposable' }] });
  });

  test('is labelled and unlabelled by its owner, and a Fake label follows the contact', async () => {
    const [shop, stranger] = [await connect(), await connect()];
    const { user, query } = shop;
    const first = await submit(shop, ANA, { campaignId: newId() });
    const params = { id: first.id };
    const [notice] = await shop.notices('lead');
    expect(await user.call('getLead', { params })).toMatchObject({
      fields: ANA,
      fraudScore: 0,
      unreadNotificationId: notice.id,
    });
    expect((await stranger.user.refusal('labelLead', { params, body: { label: 'fake' } })).status).toBe(404);

    expect(await user.call('labelLead', { params, body: { label: 'fake' } })).toEqual({ ...first, label: 'fake' });
    const again = await submit(shop, { full_name: 'Ana', email: 'A.na.Lima+2@gmail.com' });
    expect(map(again.reasons, 'code')).toEqual(['contact_marked_fake', 'contact_repeated']);
    expect((await submit(stranger, ANA)).fraudScore).toBe(0);
    expect(map(await shop.leads({ label: 'fake' }), 'id')).toEqual([first.id]);
    expect((await user.call('listLeadForms', { query })).items).toEqual([
      { id: shop.form.id, name: shop.form.name, leads: 2, unreviewed: 1, fake: 2 },
    ]);

    await user.call('labelLead', { params, body: { label: 'unreviewed' } });
    expect(map((await submit(shop, ANA)).reasons, 'code')).toEqual(['contact_repeated']);
  });

  test('in a burst under changing names is likely fake', async () => {
    const shop = await connect();
    const names = ['Ana', 'Bia', 'Caio', 'Davi', 'Enzo', 'Flora', 'Gael', 'Hugo'];
    const { phone_number } = ANA;
    await meta.announce(
      shop,
      names.map((full_name) => meta.addLead(shop.form, { full_name, phone_number })),
    );
    await after(SECOND);
    const last = await submit(shop, { full_name: 'Iara', phone_number: '(512) 847-3092' });
    expect([last.fraudScore, ...map(last.reasons, 'code')]).toEqual([
      100,
      'contact_renamed',
      'contact_repeated',
      'form_burst',
    ]);
  });

  test('is shown under the person’s name, not the business’s', async () => {
    const lead = await submit(await connect(), { full_name: 'Sarah Miller', business_name: 'One Stop Auto Repair' });
    expect(lead).toMatchObject({ name: 'Sarah Miller', fraudScore: 0 });
  });

  test('is erased by its owner with every copy, and neither polling nor the webhook brings it back', async () => {
    const [shop, stranger] = [await connect(), await connect()];
    const params = { id: (await submit(shop, ANA)).id };
    const kept = await submit(shop, { full_name: 'Kauã Vaz' });
    await shop.user.call('labelLead', { params, body: { label: 'real' }, headers: { 'Idempotency-Key': 'one' } });
    const copies = () =>
      select(stack.deps.db, `select key from idempotency_keys where answer::text like '%${ANA.email}%'`);
    expect(await copies()).toHaveLength(1);
    expect((await stranger.user.refusal('eraseLead', { params })).status).toBe(404);

    await shop.user.call('eraseLead', { params });
    await meta.announce(shop, shop.form.leads);
    await after(5 * MINUTE, 'expireLeads', 'scheduleLeadPolling');
    expect([map(await shop.leads(), 'id'), map(await shop.notices('lead'), 'targetId'), await copies()]).toEqual([
      [kept.id],
      [kept.id],
      [],
    ]);
  });

  test('is deleted after the retention period with its notification, and is not imported again', async () => {
    const shop = await connect();
    await submit(shop, ANA, { createdAt: shift(clock.now(), -89 * DAY) });
    const kept = await submit(shop, ANA);
    for (const { id } of await shop.leads())
      await shop.user.call('labelLead', {
        params: { id },
        body: { label: 'real' },
        headers: { 'Idempotency-Key': id },
      });
    await after(2 * DAY, 'expireLeads', 'scheduleLeadPolling');
    const keptAnswers = `select answer #>> '{body,id}' as id from idempotency_keys where user_id = $id`;
    expect(await select(stack.deps.db, keptAnswers, { id: shop.user.user.id })).toEqual([{ id: kept.id }]);
    expect([map(await shop.leads(), 'id'), map(await shop.notices('lead'), 'targetId')]).toEqual([
      [kept.id],
      [kept.id],
    ]);
  });
});

test('no token, secret or lead field reaches a log or a job', async () => {
  const shop = await connect();
  await submit(shop, ANA);
  meta.endTokens(shop.person, 460);
  await submit(shop, ANA);
  await stack.runJob('scheduleMetaSync');
  const jobs = await select(stack.deps.db, 'select * from graphile_worker._private_jobs');
  await after(0, 'scheduleLeadPolling');

  const written = JSON.stringify([stack.logLines, jobs, await shop.status()]);
  expect(written).toContain('error 190/460');
  for (const secret of [...meta.tokens.keys(), meta.settings.META_APP_SECRET, ...Object.values(ANA)])
    expect(written).not.toContain(secret);
});
