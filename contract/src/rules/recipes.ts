/** Lets a page call `clickweir` before the tracker has loaded. */
export const CALL_QUEUE = `window.clickweir = window.clickweir || function () {
  (clickweir.q = clickweir.q || []).push(arguments);
};`;

export const REPORT_RECIPE = `${CALL_QUEUE}
clickweir('conversion', {
  orderId: orderId,
  value: total,
  currency: 'USD',
  lead: { name: name, email: email, phone: phone, message: message }
});`;

/** The page keeps a timer of its own, because a content blocker may keep the tracker from ever loading. */
export const VERDICT_RECIPE = `var answered = false;
clickweir('verdict', function () { answered = true; });
setTimeout(function () {
  if (!answered) dataLayer.push({
    event: 'clickweir_verdict',
    clickweirVerdict: 'real'
  });
}, 1000);`;

export const serverRecipe = (address: string): string => `POST ${address}
Authorization: Bearer SERVER_KEY
Content-Type: application/json

{ "orderId": "…", "ip": "…", "userAgent": "…", "lead": { "email": "…" } }`;
