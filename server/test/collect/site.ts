import { postHit, sendClick, sendFakeClick, sendHit, type HitChoices } from '../../../dev/support/hits';
import type { SignedInUser } from '../../../dev/support/installation';
import type { Stack } from '../../../dev/support/stack';
import { readSessions } from '../rollups/store-sessions';

/** A new domain of the user's, with ways to send it hits and to read what became of them. */
export async function addSite(stack: Stack, user: SignedInUser) {
  const domain = await user.addDomain({ hostname: `${crypto.randomUUID()}.example` });
  const domainId = domain.id;
  const sessions = () => readSessions(stack.deps, domainId);
  return {
    domain,
    post: (choices?: HitChoices) => postHit(stack.url, domain, choices),
    send: (choices?: HitChoices) => sendHit(stack.url, domain, choices),
    click: (choices?: HitChoices) => sendClick(stack.url, domain, choices),
    fakeClick: (choices?: HitChoices) => sendFakeClick(stack.url, domain, choices),
    change: (body: object) => user.call('updateDomain', { params: { id: domainId }, body }),
    reload: () => user.call('getDomain', { params: { id: domainId } }),
    sessions,
    clicks: async () => (await sessions()).filter(({ adClick }) => adClick),
    visitors: async (query = {}) => (await user.call('listVisitors', { query: { domainId, ...query } })).items,
    visitor: (id: string) => user.call('getVisitor', { params: { id }, query: { domainId } }),
    blocks: async () => (await user.call('listBlocks', { query: { domainId, limit: 200 } })).items,
    totals: async () => (await user.call('getDashboard', { query: { domainId, range: '30d' } })).totals,
  };
}
