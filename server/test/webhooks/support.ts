import { WEBHOOK_EVENTS, webhookMessageOf } from '@clickweir/contract';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { matches } from '../../src/core/http/validate';

/** An endpoint of the user's, on a path of its own at the stand-in receiver. */
export async function addEndpoint({ receiver }, user, { origin = receiver.url, ...choices } = {}) {
  const path = `/${randomUUID()}`;
  const body = { url: origin + path, events: [...WEBHOOK_EVENTS], domainIds: null, ...choices };
  const { id, secret } = await user.call('createWebhookEndpoint', { body });
  const params = { id };
  const requests = () => receiver.requests.filter((request) => request.path === path);
  return {
    id,
    secret,
    path,
    requests,
    /** The bodies of one type, each checked against the published schema. */
    received(type) {
      const messages = requests().map((request) => JSON.parse(request.body));
      for (const message of messages) expect(matches(webhookMessageOf(message.type), message)).toBe(true);
      return messages.filter((message) => message.type === type);
    },
    answer: (status, text = '', headers = {}) =>
      receiver.answers.set(path, (response) => response.status(status).set(headers).send(text)),
    read: () => user.call('getWebhookEndpoint', { params }),
    change: (changes) => user.call('updateWebhookEndpoint', { params, body: changes }),
    test: () => user.call('testWebhookEndpoint', { params }),
    log: async () => (await user.call('listWebhookDeliveries', { params, query: { limit: 200 } })).items,
  };
}
