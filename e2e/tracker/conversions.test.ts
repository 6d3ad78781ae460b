import { REPORT_RECIPE, VERDICT_RECIPE } from '@clickweir/contract';
import { domains } from '../../server/src/accounts/domains/model';
import { accepted, expect, test } from './fixtures';

const RECIPES = `<script>
  dataLayer = [];
  var orderId = 7, total = '19.90', name = 'Maya', email, phone = 5128473092, message = 'é'.repeat(50000);
  ${REPORT_RECIPE}
  ${VERDICT_RECIPE}
</script>`;
const REAL = { event: 'clickweir_verdict', clickweirVerdict: 'real' };
const dataLayerOf = (tab) => expect.poll(() => tab.evaluate('dataLayer'));

test('a lead waits for consent, and is never stored while its hit is unanswered', async ({ site, tab }) => {
  site.page('/', site.snippet('data-consent="required"'));
  await tab.goto(site.origin);
  await accepted(site);
  await tab.evaluate(`clickweir('conversion', { orderId: 'A1', value: 'R$ 5', lead: { email: 'maya@shop.example' } })`);
  const first = await accepted(site, ({ type }) => type === 'conversion');
  expect(first.conversion).toEqual({ orderId: 'A1' });

  site.intercept = () => 503;
  const stored = await tab.evaluate(`clickweir('consent'); JSON.stringify(localStorage)`);
  expect(stored).toContain('A1');
  expect(stored).not.toContain('maya');
  site.intercept = () => undefined;
  expect(await accepted(site, ({ conversion }) => conversion?.lead)).toMatchObject({ id: first.id });
});

test("the app's recipes report a conversion, and hold back only a known fake", async ({ stack, site, tab }) => {
  site.page('/', RECIPES + site.snippet());
  site.page('/blocked', RECIPES);
  await tab.goto(site.origin);
  const { conversion } = await accepted(site, ({ type }) => type === 'conversion');
  expect(conversion).toMatchObject({ orderId: '7', value: 19.9, lead: { phone: '5128473092' } });
  await dataLayerOf(tab).toContainEqual(REAL);
  expect(JSON.stringify(await tab.evaluate('dataLayer'))).not.toContain('fake');

  await domains(stack.deps.db).update({ shareVerdict: true }, { where: { id: site.domain.id } });
  const ask = () => tab.evaluate(`new Promise((answer) => clickweir('verdict', answer))`);
  await tab.evaluate(`clickweir('conversion')`);
  await dataLayerOf(tab).toContainEqual({ event: 'clickweir_fake' });
  expect(await ask()).toBe('fake');
  await dataLayerOf(tab).toContainEqual({ ...REAL, clickweirVerdict: 'fake' });

  await tab.evaluate(`fetch = () => new Promise(() => {}); clickweir('conversion')`);
  expect(await ask()).toBe('real');

  await tab.goto(`${site.origin}/blocked`);
  await dataLayerOf(tab).toEqual([REAL]);
});
