/** The code that puts the tracker on a site. Its scripts are ES5, because Tag Manager refuses anything newer. */
import type { Domain } from '../api/domains';
import { CALL_QUEUE, REPORT_RECIPE } from './recipes';

type Site = Pick<Domain, 'trackerUrl' | 'siteKey' | 'needsConsent'>;

export const SITE_KINDS = ['html', 'tagManager', 'wordPress', 'shopify'] as const;
export type SiteKind = (typeof SITE_KINDS)[number];

type Code = Record<'tracker' | 'consent' | 'conversions', string>;
export type InstallStep = { name: keyof Code; code: string } | { name: 'publish'; code?: undefined };

/** An optimiser that delays scripts until the first input would hide exactly the bots that give none. */
const OPTIMISER_OPT_OUTS = [
  // WP Rocket
  'nowprocket data-no-minify="1"',
  // LiteSpeed Cache
  'data-no-optimize="1" data-no-defer="1"',
].join(' ');

/** The HTML that a site adds to its pages. */
export function snippetFor({ trackerUrl, siteKey, needsConsent }: Site): string {
  const settings = `data-site="${siteKey}"${needsConsent ? ' data-consent="required"' : ''}`;
  // Cloudflare's Rocket Loader heeds its attribute only before `src`.
  return `<script async data-cfasync="false" src="${trackerUrl}" ${settings} ${OPTIMISER_OPT_OUTS}></script>`;
}

/** Tag Manager drops a script tag's data attributes, and a Shopify pixel takes no HTML. */
const loaderFor = ({ trackerUrl, siteKey, needsConsent }: Site): string =>
  `var clickweirTag = document.createElement('script');
clickweirTag.src = '${trackerUrl}?site=${siteKey}${needsConsent ? '&consent=required' : ''}';
document.head.appendChild(clickweirTag);`;

const script = (...lines: string[]): string => ['<script>', ...lines, '</script>'].join('\n');
const indented = (...lines: string[]): string => lines.join('\n').replace(/^/gm, '  ');
const inWordPressHead = (html: string): string => `add_action('wp_head', function () { ?>\n${html}\n<?php });`;

const CONSENT_RECIPE = `${CALL_QUEUE}\nclickweir('consent', true);`;

const TAG_MANAGER_CONVERSION = `clickweir('conversion', {
  orderId: {{ecommerce.transaction_id}},
  value: {{ecommerce.value}},
  currency: {{ecommerce.currency}}
});`;

// Until a banner has said which kind of consent applies, wp_has_consent says yes to everything.
// WP Consent API 2.2 has new names for these events and globals. The older ones work before and after it.
const WORDPRESS_CONSENT = `function tellClickweir() {
  var kind = window.wp_consent_type ||
    (!window.waitfor_consent_hook && window.wp_fallback_consent_type);
  if (!kind || !window.wp_has_consent) return;
  clickweir('consent', wp_has_consent('marketing'));
}
document.addEventListener('DOMContentLoaded', tellClickweir);
document.addEventListener('wp_consent_type_defined', tellClickweir);
document.addEventListener('wp_listen_for_consent_change', tellClickweir);`;

// WooCommerce shows its thank-you page for a failed payment too.
const WORDPRESS_CONVERSIONS = `add_action('woocommerce_thankyou', function ($order_id) {
  $order = wc_get_order($order_id);
  if (!$order || $order->has_status('failed')) return;
  $json = wp_json_encode([
    'orderId' => $order->get_order_number(),
    'value' => $order->get_total(),
    'currency' => $order->get_currency(),
  ], JSON_HEX_TAG);
  wp_print_inline_script_tag("clickweir('conversion', $json);");
});
add_action('wp_footer', function () {
  if (!is_page('thank-you')) return;
  wp_print_inline_script_tag("clickweir('conversion');");
});`;

const SHOPIFY_CONSENT = `function tellClickweir() {
  clickweir('consent', Shopify.customerPrivacy.marketingAllowed());
}
document.addEventListener('visitorConsentCollected', tellClickweir);
Shopify.loadFeatures(
  [{ name: 'consent-tracking-api', version: '0.1' }],
  function (error) { if (!error) tellClickweir(); }
);`;

const SHOPIFY_CONVERSION = `var checkout = event.data.checkout;
clickweir('conversion', {
  orderId: checkout.order && checkout.order.id,
  value: checkout.totalPrice && checkout.totalPrice.amount,
  currency: checkout.currencyCode
});`;

/** Shopify's checkout runs no code of the theme's, and only pixels in a sandboxed frame. */
function shopifyPixelFor(site: Site): string {
  const consent = site.needsConsent ? ["clickweir('consent', init.customerPrivacy.marketingAllowed);"] : [];
  const body = indented(CALL_QUEUE, ...consent, SHOPIFY_CONVERSION, loaderFor(site));
  return `analytics.subscribe('checkout_completed', function (event) {\n${body}\n});`;
}

const CODE: Record<SiteKind, (site: Site) => Code> = {
  html: (site) => ({ tracker: snippetFor(site), consent: CONSENT_RECIPE, conversions: REPORT_RECIPE }),
  tagManager: (site) => ({
    tracker: script(loaderFor(site)),
    consent: script(CONSENT_RECIPE),
    conversions: script(CALL_QUEUE, TAG_MANAGER_CONVERSION),
  }),
  wordPress: (site) => ({
    tracker: `<?php\n// Plugin Name: Clickweir\n${inWordPressHead(`${script(CALL_QUEUE)}\n${snippetFor(site)}`)}`,
    consent: inWordPressHead(script(WORDPRESS_CONSENT)),
    conversions: WORDPRESS_CONVERSIONS,
  }),
  shopify: (site) => ({
    tracker: snippetFor(site),
    consent: script(CALL_QUEUE, SHOPIFY_CONSENT),
    conversions: shopifyPixelFor(site),
  }),
};

/** The app has the words for each step. */
export function installSteps(kind: SiteKind, site: Site): InstallStep[] {
  const { tracker, consent, conversions } = CODE[kind](site);
  return [
    { name: 'tracker', code: tracker },
    ...(site.needsConsent ? [{ name: 'consent', code: consent } as const] : []),
    { name: 'conversions', code: conversions },
    { name: 'publish' },
  ];
}
