import { randomUUID } from 'node:crypto';
import { sendClick, sendFakeClick, sendHit } from '../../../dev/support/hits';
import { MINUTE, SECOND } from '../../src/core/clock';
import { readSessions } from '../rollups/store-sessions';

export const BOUNCE = { seconds: 4, interactions: 1 };
export const READING = { seconds: 45, interactions: 20 };

/** A new domain on the stack, with ways to click its ads and to see what came of it. */
export async function createSite(stack, user, settings?) {
  const domain = await user.addDomain({ hostname: `${randomUUID()}.example` });
  const query = { domainId: domain.id };
  const change = (body) => user.call('updateDomain', { params: { id: domain.id }, body });
  if (settings) await change(settings);
  let count = 0;

  /** Opens an ad click, and gives the function that ends its visit. */
  async function open(who) {
    count += 1;
    stack.clock.advance((1 + ((count * 3) % 7)) * MINUTE);
    const hit = { ...who, url: `/?gclid=${randomUUID()}&gad_campaignid=77` };
    const view = await sendClick(stack.url, domain, hit);
    return async ({ converted = false, ...figures }) => {
      stack.clock.advance(figures.seconds * SECOND);
      const type = converted ? 'conversion' : 'engagement';
      await sendHit(stack.url, domain, { ...hit, ...figures, type, view, closing: true });
    };
  }

  const blocks = async () => (await user.call('listBlocks', { query: { ...query, limit: 200 } })).items;
  return {
    domain,
    query,
    change,
    open,
    click: async (who, conduct = BOUNCE) => (await open(who))(conduct),
    botClick: (ip, choices?) => sendFakeClick(stack.url, domain, { ip, ...choices }),
    blocks,
    blocked: async () =>
      (await blocks())
        .filter(({ syncState }) => syncState !== 'removing')
        .map(({ value }) => value)
        .sort(),
    sessions: () => readSessions(stack.deps, domain.id),
  };
}
