import { patchItem, withoutItem, type Overlays } from './overlay';

export const leadOverlays: Overlays = {
  labelLead: {
    getLead: (lead, { input }) => (lead.id === input.params.id ? { ...lead, ...input.body } : lead),
    listLeads: (list, { input }) => patchItem(list, input.params.id, input.body),
  },
  eraseLead: {
    listLeads: withoutItem,
  },
};
