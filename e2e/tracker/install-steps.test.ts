import { installSteps, type SiteKind } from '@clickweir/contract';
import { escape } from 'lodash-es';
import type { TrackedSite } from '../../dev/support/tracked-site';
import { accepted, expect, sessionsOf, test } from './fixtures';

/** The code that the app hands to a site that needs consent, by step. */
function codeFor(kind: SiteKind, { domain, trackerOrigin }: TrackedSite) {
  const steps = installSteps(kind, { ...domain, trackerUrl: `${trackerOrigin}/t.js`, needsConsent: true });
  return Object.fromEntries(steps.map(({ name, code }) => [name, code]));
}

const ORDER = { orderId: 'A1', value: 19.9, currency: 'USD' };

/** Lands from an ad, agrees by running `agree`, and orders. */
async function expectWholeVisit(site: TrackedSite, tab, agree: string) {
  await tab.goto(`${site.origin}/?gclid=A&utm_term=shoes`);
  expect(Object.keys(await accepted(site))).not.toContainEqual(expect.stringMatching(/device|traits/));
  expect(await tab.evaluate('localStorage.length')).toBe(0);

  await tab.evaluate(agree);
  await accepted(site, ({ device }) => device);
  await tab.goto(`${site.origin}/thanks`);
  expect((await accepted(site, ({ conversion }) => conversion)).conversion).toMatchObject(ORDER);
  await sessionsOf(site).toMatchObject([{ adClick: true, keyword: 'shoes', converted: true }]);
}

test('the steps for plain HTML wait for consent, and report an order', async ({ site, tab }) => {
  const { tracker, consent, conversions } = codeFor('html', site);
  site.page('/', tracker);
  site.page(
    '/thanks',
    `${tracker}<script>var orderId = 'A1', total = 19.9, email, phone, message; ${conversions}</script>`,
  );
  await expectWholeVisit(site, tab, consent);
  await tab.evaluate(consent.replace('true', 'false'));
  expect(await tab.evaluate('localStorage.length')).toBe(0);
});

test("Tag Manager's tags do the same, with their variables filled in", async ({ site, tab }) => {
  const { tracker, consent, conversions } = codeFor('tagManager', site);
  const ecommerce = { ...ORDER, transaction_id: ORDER.orderId };
  site.page('/', tracker);
  site.page('/thanks', tracker + conversions.replace(/{{ecommerce\.(\w+)}}/g, (_, name) => `'${ecommerce[name]}'`));
  await expectWholeVisit(site, tab, consent.replace(/<\/?script>/g, ''));
});

test("Shopify's theme code and sandboxed pixel do the same, against stand-ins for its APIs", async ({ site, tab }) => {
  const { tracker, consent, conversions } = codeFor('shopify', site);
  const storefront = `var agreed = false, Shopify = { loadFeatures: (features, done) => setTimeout(() => {
    if (features[0].name === 'consent-tracking-api') Shopify.customerPrivacy = { marketingAllowed: () => agreed };
    done();
  }) }`;
  const checkout = { order: { id: 'A1' }, totalPrice: { amount: 19.9 }, currencyCode: 'USD' };
  const sandbox = `var init = { customerPrivacy: { marketingAllowed: true } }, analytics = {
    subscribe: (name, listener) => name === 'checkout_completed' && listener(${JSON.stringify({ data: { checkout } })})
  }`;
  const pixel = escape(`<script>${sandbox}; ${conversions}</script>`);
  site.page('/', `<script>${storefront}</script>${tracker}${consent}`);
  site.page('/thanks', `<iframe sandbox="allow-scripts allow-forms" srcdoc="${pixel}"></iframe>`);
  await expectWholeVisit(site, tab, `agreed = true; document.dispatchEvent(new Event('visitorConsentCollected'))`);
});
