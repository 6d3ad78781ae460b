import fc from 'fast-check';
import { expect, it } from 'vitest';
import { bodyFor } from '../../src/reporting/webhooks/chat-tools';
import { inert } from '../../src/reporting/webhooks/inert-text';

const text = 'Hello';
const message = { type: 'webhook.test', timestamp: '', text, data: { domain: null, items: [] } };
const card = {
  contentType: 'application/vnd.microsoft.card.adaptive',
  content: { type: 'AdaptiveCard', version: '1.4', body: [{ type: 'TextBlock', text, wrap: true }] },
};

it.each([
  ['https://hooks.slack.com/services/T/B/x', { text }],
  ['https://chat.googleapis.com/v1/spaces/A/messages?key=k', { text }],
  ['https://discord.com/api/webhooks/1/x', { content: text, allowed_mentions: { parse: [] } }],
  ['https://discord.com/api/webhooks/1/x/slack', { text }],
  ['https://a.environment.api.powerplatform.com:443/powerautomate/x', { type: 'message', attachments: [card] }],
  ['https://hooks.slack.com.receiver.example/', message],
])('shapes the body for %s', (url, body) => expect(JSON.parse(bodyFor(new URL(url), message))).toEqual(body));

it.each(["Ana D'Ávila-Lima Jr.", 'Smith & Sons (São Paulo): 2.5% off!', '2001:db8::/64', '203.0.113.9'])(
  'leaves %s as it is',
  (words) => expect(inert(words)).toBe(words),
);

it('leaves no mention, markup, entity, line break or link in any text', () => {
  const parts = [
    ...'<>@[]()*_`|&;#:./\n\u200b\u202e',
    '://',
    'www',
    'http',
    'com',
    'everyone',
    '&lt;',
    '&#46;',
    'mailto:',
  ];
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...parts), maxLength: 30 }), (typed) => {
      expect(inert(typed)).not.toMatch(/[<>@[\]*_`|\n\u200b\u202e]|&#?\w+;|:\/\/|\bmailto:|\w\.[a-z]{2}/);
    }),
    { numRuns: 2000 },
  );
});
