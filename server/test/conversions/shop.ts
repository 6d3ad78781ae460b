import { randomUUID } from 'node:crypto';
import { postHit, sendHit } from '../../../dev/support/hits';
import { SECOND } from '../../src/core/clock';
import { createSite } from '../scoring/site';

export const A_SERVER = '3.80.10.20';
export const CUSTOMER = { name: 'Maya Okafor', email: 'maya.okafor@gmail.com', message: 'Can you come on Friday?' };
export const JUNK = { name: 'teste teste', email: 'promo@mailinator.com' };

/** A new domain, with ways to convert on it and to label what came of that. */
export async function createShop(stack, user, settings?) {
  const site = await createSite(stack, user, settings);
  const { domain, query } = site;
  const list = async (filter = {}) => (await user.call('listConversions', { query: { ...query, ...filter } })).items;
  const find = async (wanted) => (await list()).find(({ orderId }) => orderId === wanted);

  /** Lands on the site, and gives the function that sends that page's later hits. */
  async function land({ url = `/?gclid=${randomUUID()}&utm_term=locks`, ...who } = {}) {
    const view = await sendHit(stack.url, domain, { ...who, url });
    return (hit) => postHit(stack.url, domain, { ...who, url, view, type: 'conversion', ...hit });
  }

  return {
    ...site,
    list,
    find,
    land,
    async convert(conversion, { seconds = 40, ...who } = {}) {
      const send = await land(who);
      stack.clock.advance(seconds * SECOND);
      return send({ conversion });
    },
    label: async (orderId, label) =>
      user.call('labelConversion', { params: { id: (await find(orderId)).id }, query, body: { label } }),
  };
}

export const codesOf = ({ reasons }) => reasons.map(({ code }) => code).sort();
