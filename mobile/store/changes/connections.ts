import type { MetaStatus } from '@clickweir/contract';
import type { Overlays } from './overlay';

function withProtection(
  status: MetaStatus,
  { input, answer }: { input: { body: { domainId: string } }; answer?: MetaStatus },
  asked: { query: { domainId: string } },
): MetaStatus {
  return answer && asked.query.domainId === input.body.domainId ? { ...status, protection: answer.protection } : status;
}

/** A change's answer shows at once, so that the next change never starts from what was there before it. */
export const connectionOverlays: Overlays = {
  chooseCampaigns: {
    getCampaignChoice: (choice, { input, answer }, asked) =>
      answer && asked.params.id === input.params.id ? answer : choice,
  },
  switchMetaPage: {
    // Only its own Page is taken from an answer, because answers can overtake each other.
    getMetaStatus(status, { input: { params, body }, answer }, asked) {
      if (!answer || asked.query.domainId !== body.domainId) return status;
      const others = status.pages.filter(({ id }) => id !== params.id);
      return { ...status, pages: [...others, ...answer.pages.filter(({ id }) => id === params.id)] };
    },
  },
  updateMetaProtection: { getMetaStatus: withProtection },
  retryMetaProtection: { getMetaStatus: withProtection },
};
