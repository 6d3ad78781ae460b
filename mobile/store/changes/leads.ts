import { patchItem, type Overlays } from './overlay';

export const leadOverlays: Overlays = {
  labelLead: {
    getLead: (lead, { input }) => (lead.id === input.params.id ? { ...lead, ...input.body } : lead),
    listLeads: (list, { input }) => patchItem(list, input.params.id, input.body),
  },
  eraseLead: {
    listLeads: (list, { input }) => ({ ...list, items: list.items.filter(({ id }) => id !== input.params.id) }),
  },
};
