import type { Defaults } from '@clickweir/contract';
import { patchItem, withoutItem, type Overlays } from './overlay';

const takeAnswer = { getDefaults: (defaults: Defaults, { answer }: { answer?: Defaults }) => answer ?? defaults };

export const domainOverlays: Overlays = {
  updateDefaults: takeAnswer,
  addDefaultEntry: takeAnswer,
  removeDefaultEntry: takeAnswer,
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
