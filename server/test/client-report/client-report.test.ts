import { MAX_LOGO_BYTES, MAX_LOGO_SIDE, MAX_REPORT_RECIPIENTS, pathOf } from '@clickweir/contract';
import { map, range } from 'lodash-es';
import { beforeEach, describe, expect, it } from 'vitest';
import { sendHit } from '../../../dev/support/hits';
import { openShop } from '../figures/shop';
import { useStack } from '../support/use-stack';

const NOW = '2027-01-09T15:00:00Z';
const stack = await useStack({ now: NOW });
beforeEach(() => stack.clock.set(NOW));

const PIXEL = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);
const MARKUP = '<img src=x onerror="alert(1)">';

const reportOf = async ({ user, during }, more = {}) =>
  (await user.send('exportClientReport', during('last_month', more))).text();
const wordsOf = (html: string) => html.replace(/<style>.*?<\/style>|<[^>]+>/gs, ' ').replace(/\s+/g, ' ');
const uploadLogo = ({ token }, body) =>
  fetch(`${stack.url}/api${pathOf('uploadReportLogo')}`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'image/png' },
    body,
  });

describe('the page', () => {
  it('tells the cost, the savings, the worst sources and what was done, and names no visitor', async () => {
    const shop = await openShop(stack);
    const [day, domainId] = ['2026-12-10', shop.domain.id];
    stack.clock.set(`${day}T12:00:00Z`);
    await shop.user.call('createBlock', { body: { domainId, kind: 'ip', value: '203.0.113.9' } });
    stack.clock.set(NOW);
    await shop.connect({
      campaigns: [{ id: '9', name: 'Winter sale' }],
      campaignDays: [{ campaignId: '9', date: day, clicks: 10, costMicros: 25e6 }],
    });
    const click = { campaignId: '9', placement: 'games.example' };
    await shop.visits(6, click, `${day}T12:00:00Z`);
    await shop.visits(3, { ...click, fake: true }, `${day}T12:00:00Z`);
    await shop.visits(1, { ...click, fake: true, excluded: true, keyword: null }, `${day}T12:00:00Z`);

    const html = await reportOf(shop);
    for (const told of [
      'December 1 – 31, 2026',
      'Fake clicks 4 40.0% of all clicks',
      'What they cost $7.50',
      'What was saved $2.50',
      'Winter sale 4 40.0%',
      'shoes 3 33.3%',
      'games.example 4 40.0%',
      'Brazil 4 40.0%',
      'addresses and networks blocked: 1.',
    ]) {
      expect(wordsOf(html)).toContain(told);
    }
    expect(html).not.toMatch(/203\.0\.113|no keyword/);
    expect(wordsOf(await reportOf(shop, { locale: 'pt-BR' }))).toContain('Quanto custaram US$ 7,50');
  });

  it('says that the cost is not known without an ad account', async () => {
    const shop = await openShop(stack);
    await shop.visits(2, { fake: true }, '2026-12-10T12:00:00Z');
    expect(wordsOf(await reportOf(shop))).toMatch(/What they cost — not known.*Google Ads is not connected/);
  });

  it("words the platforms' codes for placements", async () => {
    const shop = await openShop(stack);
    for (const placement of ['an', 'Instagram_Feed', 'mobileapp::2-com.example.game']) {
      await shop.visits(1, { fake: true, placement }, '2026-12-10T12:00:00Z');
    }
    const words = wordsOf(await reportOf(shop));
    for (const name of ['Meta Audience Network', 'Instagram Feed', 'App com.example.game'])
      expect(words).toContain(name);
  });

  it("carries the agency's name and logo, and keeps all text as text", async () => {
    const [shop, other] = [await openShop(stack), await openShop(stack)];
    await shop.visits(1, { fake: true, keyword: MARKUP }, '2026-12-10T12:00:00Z');
    await shop.user.call('updateDomain', { params: { id: shop.domain.id }, body: { displayName: MARKUP } });
    await shop.user.call('updateReportBrand', { body: { name: 'First' } });
    expect(await (await uploadLogo(shop.user, PIXEL)).json()).toMatchObject({ name: 'First' });
    const brand = await shop.user.call('updateReportBrand', { body: { name: ` Acme\n${MARKUP} ` } });
    expect(brand).toEqual({ name: `Acme ${MARKUP}`, logo: `data:image/png;base64,${PIXEL.toString('base64')}` });

    const html = await reportOf(shop);
    expect(html.match(/<img.{16}/g)).toEqual(['<img src="data:image']);
    expect(html).toContain('Acme &lt;img');
    expect(html).not.toContain('Clickweir');
    expect(await reportOf(other)).not.toMatch(/Acme|<img/);
    expect(await shop.user.call('deleteReportLogo')).toEqual({ ...brand, logo: null });
  });

  it('refuses a logo that is no plain image or too large, and keeps the one it has', async () => {
    const { user } = await openShop(stack);
    const { logo } = await (await uploadLogo(user, PIXEL)).json();
    const tooWide = Buffer.from(PIXEL);
    tooWide.writeUInt32BE(MAX_LOGO_SIDE + 1, 16);
    const codes = [];
    for (const file of ['', '<svg onload="alert(1)"/>', tooWide, Buffer.concat([PIXEL], MAX_LOGO_BYTES + 1)]) {
      codes.push((await (await uploadLogo(user, file)).json()).code);
    }
    expect(codes).toEqual(['bad_logo', 'bad_logo', 'bad_logo', 'too_large']);
    expect(await user.call('getReportBrand')).toEqual({ name: '', logo });
  });
});

describe('the monthly mail', () => {
  async function shopMailing(email: string, locale = 'en') {
    const shop = await openShop(stack);
    const query = { domainId: shop.domain.id };
    await sendHit(stack.url, shop.domain);
    const add = () => shop.user.call('createReportRecipient', { body: { ...query, email, locale } });
    const { id } = await add();
    return {
      ...shop,
      id,
      query,
      add,
      remove: () => shop.user.call('deleteReportRecipient', { params: { id }, query }),
    };
  }

  async function mailsAt(time: string, email: string) {
    stack.clock.set(time);
    await Promise.all([stack.runJob('queueClientReports'), stack.runJob('queueClientReports')]);
    await stack.runDueJobs();
    return stack.mail.mails.filter(({ to }) => to === email);
  }

  const linksOf = ({ text }) => text.match(/http\S+/g);
  const post = async (url: string) => (await fetch(url, { method: 'POST', body: 'List-Unsubscribe=One-Click' })).text();

  it("comes once after each month, in the recipient's language, with a link to the page", async () => {
    const email = 'dona@loja.example';
    const { user, domain, visits } = await shopMailing(email, 'pt-BR');
    await user.call('updateReportBrand', { body: { name: 'Acme & Co' } });
    await visits(3, { fake: true });
    expect(await mailsAt('2027-02-01T17:17:00Z', email)).toEqual([]);
    await mailsAt('2027-02-01T18:17:00Z', email);
    const [mail, ...more] = await mailsAt('2027-02-02T18:17:00Z', email);
    expect(more).toEqual([]);
    expect(mail.subject).toBe(`Cliques falsos nos anúncios de ${domain.hostname}: janeiro de 2027`);
    expect(mail.text).toContain('Cliques falsos: 3');
    expect(mail.html).toContain('>Acme &amp; Co</p>');
    const [page, unsubscribe] = linksOf(mail);
    expect(wordsOf(await (await fetch(page)).text())).toMatch(/31 de janeiro de 2027.*Cliques falsos 3/);
    const headers = map(mail.headerLines, 'line').join();
    for (const part of [`<${unsubscribe}>`, 'One-Click', user.user.email]) expect(headers).toContain(part);
  });

  it('stops with one click, which only the recipient can undo', async () => {
    const email = 'owner@shop.example';
    const { add, remove } = await shopMailing(email);
    const [page, unsubscribe] = linksOf((await mailsAt('2027-02-01T18:17:00Z', email))[0]);
    for (let turn = 0; turn < 2; turn++)
      expect(await (await fetch(unsubscribe)).text()).toContain('Stop the monthly report?');
    expect(await post(unsubscribe)).toContain('You are unsubscribed');
    await remove();
    expect((await fetch(page)).status).toBe(404);
    expect(await add()).toMatchObject({ unsubscribed: true });
    expect(await mailsAt('2027-03-01T18:17:00Z', email)).toHaveLength(1);

    await post(unsubscribe.replace('unsubscribe', 'resubscribe'));
    expect(await mailsAt('2027-04-01T18:17:00Z', email)).toHaveLength(2);
  });

  it('is sent once when the mail server first refuses it', async () => {
    const email = 'later@shop.example';
    const { id } = await shopMailing(email);
    stack.mail.fault = 'throttle';
    await expect(mailsAt('2027-02-01T18:17:00Z', email)).rejects.toThrow('Try again later');
    stack.mail.fault = null;
    for (let turn = 0; turn < 2; turn++)
      await stack.runJob('sendClientReport', { recipientId: id, lastDay: '2027-01-31' });
    expect(await mailsAt('2027-02-01T19:17:00Z', email)).toHaveLength(1);
  });

  it('goes to no removed address, and takes neither one twice nor too many', async () => {
    const email = 'gone@shop.example';
    const { user, query, remove } = await shopMailing(email);
    const add = (address: string) => user.send('createReportRecipient', { body: { ...query, email: address } });
    expect(await (await add(' GONE@shop.example ')).json()).toMatchObject({ code: 'duplicate_recipient' });
    await remove();
    const answers = await Promise.all(range(MAX_REPORT_RECIPIENTS + 2).map((n) => add(`reader${n}@shop.example`)));
    expect(map(answers, 'status').filter((status) => status !== 201)).toEqual([409, 409]);
    expect(await mailsAt('2027-02-01T18:17:00Z', email)).toEqual([]);
  });
});
