import { patchItem, withoutItem, type Overlays } from './overlay';

export const conversionOverlays: Overlays = {
  labelConversion: {
    getConversion: (conversion, { input, answer }) =>
      conversion.id === input.params.id ? { ...conversion, ...input.body, ...answer } : conversion,
    listConversions: (list, { input, answer }) => patchItem(list, input.params.id, { ...input.body, ...answer }),
  },
  eraseConversion: {
    listConversions: withoutItem,
  },
  updateRetractionSetting: {
    getRetractionSetting: (setting, { input, answer }, { query }) =>
      query.domainId === input.body.domainId ? (answer ?? setting) : setting,
  },
};
