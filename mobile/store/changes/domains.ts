import { patchItem, withoutItem, type Overlays } from './overlay';

export const domainOverlays: Overlays = {
  createDomain: {
    listDomains: (list, { answer }) =>
      answer ? { ...list, items: [...list.items.filter(({ id }) => id !== answer.id), answer] } : list,
  },
  updateDomain: {
    listDomains: (list, { input, answer }) => patchItem(list, input.params.id, answer ?? {}),
  },
  deleteDomain: {
    listDomains: withoutItem,
  },
};
