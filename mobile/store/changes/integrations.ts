import { patchItem, withoutItem, type Overlays } from './overlay';

export const integrationOverlays: Overlays = {
  updateMailChoices: { getMailChoices: (choices, { input }) => ({ ...choices, ...input.body }) },
  updateWebhookEndpoint: {
    getWebhookEndpoint: (endpoint, { answer }) => (answer?.id === endpoint.id ? answer : endpoint),
    listWebhookEndpoints: (list, { input, answer }) => patchItem(list, input.params.id, answer ?? {}),
  },
  deleteWebhookEndpoint: { listWebhookEndpoints: withoutItem },
  deleteApiKey: { listApiKeys: withoutItem },
};
