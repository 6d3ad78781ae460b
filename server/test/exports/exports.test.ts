import { randomUUID } from 'node:crypto';
import { RANGES, type LedgerClick } from '@clickweir/contract';
import { map, range, sumBy } from 'lodash-es';
import Papa from 'papaparse';
import { beforeEach, describe, expect, it } from 'vitest';
import { sendClick, sendFakeClick } from '../../../dev/support/hits';
import { DAY, HOUR, shift } from '../../src/core/clock';
import { ROWS_PER_READ } from '../../src/core/db/chunks';
import { execute } from '../../src/core/db/sql';
import { openShop } from '../figures/shop';
import { addSessions, ORGANIC, session } from '../rollups/store-sessions';
import { useStack } from '../support/use-stack';

const NOW = '2027-03-10T15:00:00Z';
const stack = await useStack({ now: NOW });
beforeEach(() => stack.clock.set(NOW));

async function rowsOf(answer: Promise<Response>, delimiter = ',') {
  const response = await answer;
  expect(response.headers.get('Content-Type')).toBe('text/csv; charset=utf-8');
  const text = Buffer.from(await response.arrayBuffer()).toString();
  expect(text[0]).toBe('\uFEFF');
  const { data, errors } = Papa.parse<Record<string, string>>(text, { delimiter, header: true, skipEmptyLines: true });
  expect(errors).toEqual([]);
  return data;
}

describe('the ledger', () => {
  it('agrees with the exports and the Dashboard to the click, in every range', async () => {
    const { user, domain, visits, during } = await openShop(stack, { timeZone: 'Asia/Kolkata' });
    const kinds = [{}, { fake: true }, ORGANIC, { adClick: false, denied: true }, { platform: 'meta', keyword: null }];
    const spread = range(260).map((n) => session(domain.id, shift(new Date(NOW), -n * 3 * HOUR), kinds[n % 5]));
    await addSessions(stack.deps, spread);
    await visits(ROWS_PER_READ + 1);

    for (const name of RANGES) {
      const { totals } = await user.call('getDashboard', during(name));
      const ledger: LedgerClick[] = [];
      let cursor: string | undefined;
      do {
        const page = await user.call('listClicks', during(name, { cursor, limit: 200 }));
        expect(totals).toMatchObject(page.totals);
        ledger.push(...page.items);
        cursor = page.nextCursor ?? undefined;
      } while (cursor);
      const fakes = (await user.call('listClicks', during(name, { verdict: 'fake', limit: 200 }))).items;
      const keywords = await rowsOf(user.send('exportKeywords', during(name)));

      expect(totals.fakeClicks).toBeGreaterThan(0);
      expect(new Set(map(ledger, 'id')).size).toBe(totals.adClicks + totals.deniedClicks);
      expect(fakes).toEqual(ledger.filter(({ verdict }) => verdict === 'fake'));
      expect(fakes).toHaveLength(totals.fakeClicks);
      expect(map(await rowsOf(user.send('exportClicks', during(name))), 'Click ID')).toEqual(map(ledger, 'clickId'));
      const exportedFakes = await rowsOf(user.send('exportClicks', during(name, { verdict: 'fake' })));
      expect(map(exportedFakes, 'Click ID')).toEqual(map(fakes, 'clickId'));
      expect(sumBy(keywords, (row) => Number(row['Ad clicks']))).toBe(totals.adClicks);
    }
  });

  it("tells each click's story", async () => {
    const { user, domain, connect, during } = await openShop(stack);
    await connect({ campaigns: [{ id: '1', name: 'Brand' }] });
    await sendFakeClick(stack.url, domain, { url: '/?gclid=Abc&gad_campaignid=1&utm_term=boots', ip: '2001:db8::7' });
    expect((await user.call('listClicks', during('today', { verdict: 'valid' }))).items).toEqual([]);
    const [click] = (await user.call('listClicks', during('today'))).items;
    expect(click).toMatchObject({
      clickId: 'Abc',
      ip: '2001:db8::7',
      campaignName: 'Brand',
      keyword: 'boots',
      confirmed: null,
    });
    expect(map(click!.reasons, 'code')).toContain('headless');
    expect(await rowsOf(user.send('exportClicks', during('today')))).toMatchObject([
      {
        'Time (UTC)': '2027-03-10T15:00:00.000Z',
        Campaign: 'Brand',
        Verdict: 'fake',
        "In Google's click report": 'unknown',
      },
    ]);
  });
});

describe('the exports', () => {
  it("keep a visitor's text as text", async () => {
    const { user, visits, during } = await openShop(stack);
    const typed = ['=sum(1)', '+1', '-1', '@a', '\t=1', 'promoção, "50%";\n=1'];
    for (const keyword of typed) await visits(1, { keyword });
    for (const route of ['exportClicks', 'exportKeywords'] as const) {
      const cells = map(await rowsOf(user.send(route, during('today'))), 'Keyword');
      expect(cells.sort()).toEqual(["'=sum(1)", "'+1", "'-1", "'@a", "'\t=1", 'promoção, "50%";\n=1'].sort());
    }
  });

  it('are written as Excel in Brazil reads them for a user in Portuguese', async () => {
    const { user, visits, during } = await openShop(stack, { locale: 'pt-BR' });
    await visits(2);
    await visits(1, { fake: true });
    await visits(1, { keyword: null });
    const answer = user.send('exportKeywords', during('7d'));
    expect(await rowsOf(answer, ';')).toMatchObject([
      { 'Palavra-chave': 'shoes', 'Taxa de fraude (%)': '33,3' },
      { 'Palavra-chave': '(sem palavra-chave)' },
    ]);
    expect((await answer).headers.get('Content-Disposition')).toContain(
      'shop.example-2027-03-04-2027-03-10-keywords.csv',
    );
  });

  it('hold the visitors, of a range or all, and the blocks', async () => {
    const { user, domain, during } = await openShop(stack);
    await sendFakeClick(stack.url, domain, { ip: '203.0.113.1' });
    await sendClick(stack.url, domain, { ip: '203.0.113.2' });
    stack.clock.advance(2 * DAY);
    await sendClick(stack.url, domain, { ip: '203.0.113.2' });

    const everything = { query: { domainId: domain.id } };
    const visitors = async (input: object) =>
      map(await rowsOf(user.send('exportVisitors', input)), 'IP address').sort();
    expect(await visitors(everything)).toEqual(['203.0.113.1', '203.0.113.2']);
    expect(await rowsOf(user.send('exportVisitors', during('today')))).toMatchObject([
      { 'IP address': '203.0.113.2', Visits: '1', 'Ad clicks': '1', 'First seen (UTC)': '2027-03-12T15:00:00.000Z' },
    ]);
    expect(await visitors(during('yesterday'))).toEqual([]);
    expect(await rowsOf(user.send('exportBlocks', everything))).toMatchObject([
      { 'Blocked value': '203.0.113.1', Source: 'auto', 'Sync state': 'pending' },
    ]);
  });

  it.each(['en', 'pt-BR'] as const)('give a block list in %s that another domain can import', async (locale) => {
    const { user, domain } = await openShop(stack, { locale });
    const list = range(ROWS_PER_READ + 1).map((n) => `2001:db8:${(n + 1).toString(16)}::/64`);
    await user.call('importBlocks', { query: { domainId: domain.id }, body: list.join('\n') });
    const body = await (await user.send('exportBlocks', { query: { domainId: domain.id } })).text();
    const { id } = await user.addDomain({ hostname: 'other.example' });
    expect(await user.call('importBlocks', { query: { domainId: id }, body })).toMatchObject({
      added: list.length,
      skipped: [],
    });
  });

  it('hold every answer of each lead', async () => {
    const { user, domain, during } = await openShop(stack, { plan: 'enterprise' });
    const answers = [
      { key: 'full_name', label: 'Name', kind: 'name', values: ['=cmd()'] },
      { key: 'phone_number', label: 'Phone', kind: 'phone', values: ['+5511987654321'] },
      { key: 'size', label: 'Tamanho', kind: 'other', values: ['38', '39'] },
    ];
    await execute(
      stack.deps.db,
      `insert into leads (id, domain_id, connection_id, external_id, form_name, organic, answers, fraud_score, reasons,
                          label, notified, received_at)
       values ($id, $domainId, $id, '1', 'Quote', false, $answers, 80, '[]', 'fake', true, $now)`,
      { id: randomUUID(), domainId: domain.id, answers: JSON.stringify(answers), now: NOW },
    );
    expect(await rowsOf(user.send('exportLeads', during('today')))).toMatchObject([
      { Form: 'Quote', Name: "'=cmd()", Phone: "'+5511987654321", Label: 'fake', 'Other answers': 'Tamanho: 38, 39' },
    ]);
    expect(await rowsOf(user.send('exportLeads', during('yesterday')))).toEqual([]);
  });
});

describe('the refund pack', () => {
  it("holds Google's fake clicks of the last 60 days, with what the form asks for", async () => {
    const { user, domain, connect, visits } = await openShop(stack);
    await connect({
      id: '1234567890',
      campaigns: [{ id: '1', name: 'Brand & co' }],
      campaignDays: [{ campaignId: '1', date: '2027-03-10', clicks: 4, costMicros: 10e6, invalidClicks: 1 }],
    });
    const fake = { fake: true, campaignId: '1', reasons: [{ code: 'headless', points: 90, params: {} }] };
    await visits(2, { ...fake, keyword: '<script>alert(1)</script>', placement: 'games.example' });
    await visits(1, fake, '2027-01-10T00:00:00Z');
    await visits(1, { ...fake, ip: '198.51.100.1' }, '2027-01-09T23:59:59Z');
    await visits(1, { ...fake, ip: '198.51.100.2', platform: 'meta' });
    await visits(1, { ip: '198.51.100.3' });

    const query = { domainId: domain.id };
    const pack = await user.call('getRefundPack', { query });
    expect(pack).toMatchObject({ adClicks: 4, fakeClicks: 3, fakeSpendMicros: 5e6, invalidClicks: 1, campaigns: 1 });
    expect(pack.days).toHaveLength(60);
    expect(await rowsOf(user.send('exportRefundClicks', { query }))).toHaveLength(3);
    expect(
      await user.call('getRefundPack', { query: { ...query, from: '2027-01-09', to: '2027-01-09' } }),
    ).toMatchObject({ fakeClicks: 1 });

    const page = await (await user.send('exportRefundSummary', { query })).text();
    const wanted = [
      '123-456-7890',
      user.user.email,
      'January 10, 2027',
      'Brand &amp; co',
      '&lt;script&gt;',
      'games.example',
    ];
    for (const text of [
      ...wanted,
      '203.0.113.9',
      '3 of 4',
      '$5.00',
      '<rect class="fakeClicks" x',
      'promises no refund',
    ]) {
      expect(page).toContain(text);
    }
    expect(page).not.toMatch(/<script|198\.51\.100|NaN|undefined/);
    const translated = await (await user.send('exportRefundSummary', { query: { ...query, locale: 'pt-BR' } })).text();
    for (const text of ['10 de janeiro de 2027', '75,0%', 'não garante reembolso']) expect(translated).toContain(text);
  });

  it('says so when there is nothing to claim, and names a date that cannot be used', async () => {
    const { user, domain } = await openShop(stack);
    const page = await (await user.send('exportRefundSummary', { query: { domainId: domain.id } })).text();
    expect(page).toContain('nothing to ask Google');
    expect(page).not.toContain('NaN');
    for (const [dates, field, code] of [
      [{ from: '2027-03-05', to: '2027-03-04' }, 'to', 'before_start'],
      [{ to: '2027-03-11' }, 'to', 'in_future'],
      [{ from: '2026-12-10' }, 'from', 'no_longer_kept'],
      [{ from: '2027-02-30' }, 'from', 'invalid'],
    ] as const) {
      const problem = await user.refusal('exportRefundClicks', { query: { domainId: domain.id, ...dates } });
      expect(problem.errors).toEqual([{ field, code }]);
    }
  });
});
