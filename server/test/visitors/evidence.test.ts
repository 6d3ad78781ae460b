import { randomUUID } from 'node:crypto';
import { map, times } from 'lodash-es';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { CHROME } from '../../../dev/support/hits';
import { DAY, HOUR, shift } from '../../src/core/clock';
import { ingest } from '../../src/protection/collect/ingest';
import { addSite } from '../collect/site';
import { useStack } from '../support/use-stack';

const stack = await useStack();
const user = await stack.addUser();
const site = await addSite(stack, user);
const domainId = site.domain.id;

const idOf = async (ip: string) => (await site.visitors({ q: ip }))[0]!.id;
const rowsOf = (csv: string) => Papa.parse(csv, { header: true, skipEmptyLines: true }).data;
const tilesOf = (page: string) =>
  [...page.matchAll(/<dt>([^<]+)<\/dt><dd class="figure">([^<]+)/g)].map(([, ...tile]) => tile);
async function fileOf(name: 'exportVisitorEvidence' | 'exportVisitorClicks', ip: string, query = {}) {
  return (await user.send(name, { params: { id: await idOf(ip) }, query: { domainId, ...query } })).text();
}

test("the evidence holds all of one visitor's clicks and nobody else's, with its text kept as text", async () => {
  const rival = { ip: '203.0.113.9' };
  await site.fakeClick({ ...rival, url: '/?gclid=first-of-the-rival&utm_term=%3Cscript%3Elocks' });
  stack.clock.advance(3 * DAY);
  await site.fakeClick({ ...rival, url: '/?gclid=second-of-the-rival' });
  await site.click({ ip: '198.51.100.7', url: '/?gclid=of-a-customer' });

  const page = await fileOf('exportVisitorEvidence', rival.ip);
  expect(tilesOf(page)).toEqual([
    ['Ad clicks', '2'],
    ['Fake clicks', '2'],
  ]);
  expect(page).toMatch(/203\.0\.113\.9.*second-of-the-rival.*&lt;script&gt;locks\nfirst-of-the-rival/s);
  expect(page).not.toMatch(/<script|of-a-customer|198\.51\.100\.7/);
  expect(await fileOf('exportVisitorEvidence', rival.ip, { locale: 'pt-BR' })).toContain('Cliques falsos');
  const rows = rowsOf(await fileOf('exportVisitorClicks', rival.ip));
  expect(map(rows, 'Click ID')).toEqual(['second-of-the-rival', 'first-of-the-rival']);
});

test('the sheet says when there is no click, and when it counts more than it lists', async () => {
  await site.send({ ip: '192.0.2.1' });
  expect(await fileOf('exportVisitorEvidence', '192.0.2.1')).toContain('No ad click of this visitor is on record.');

  const origin = `https://${site.domain.hostname}`;
  await ingest(
    stack.deps,
    times(205, (click) => ({
      hit: { site: site.domain.siteKey, id: randomUUID(), type: 'view', url: `${origin}/?gclid=${randomUUID()}` },
      ip: '192.0.2.2',
      headers: { origin, 'user-agent': CHROME },
      at: shift(stack.clock.now(), (click - 205) * HOUR),
    })),
  );
  expect(await fileOf('exportVisitorEvidence', '192.0.2.2')).toContain('The latest 200 of 205 clicks.');
  expect(rowsOf(await fileOf('exportVisitorClicks', '192.0.2.2'))).toHaveLength(205);
});

test('the export of visitors can be narrowed to the selected ones', async () => {
  const selected = ['192.0.2.31', '192.0.2.33'];
  for (const ip of [...selected, '192.0.2.32']) await site.click({ ip });
  const ids = (await Promise.all(selected.map(idOf))).join();
  for (const dates of [{}, { range: 'today' as const }]) {
    const file = await user.send('exportVisitors', { query: { domainId, ids, ...dates } });
    expect(map(rowsOf(await file.text()), 'IP address').sort()).toEqual(selected);
  }
});
