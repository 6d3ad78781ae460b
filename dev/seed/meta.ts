import { dayOf, type Domain } from '@clickweir/contract';
import { groupBy, uniqBy } from 'lodash-es';
import { makeAccount, makeAdSet, makePage, type Account, type MetaStandIn } from '../stand-ins/meta';
import type { ApiClient } from '../support/api-client';
import { connectMeta, type MetaConnection } from '../support/connect-meta';
import type { SimulatedVisit } from '../traffic';
import { Dice } from '../traffic/dice';
import { seedForms } from './leads';

const AUDIENCES = ['Broad, 25–54', 'Lookalike of buyers', 'Cart abandoners'];

/** An ad account whose reports hold these visits' Meta clicks. */
function accountFor({ displayName, reportTimeZone: timeZone }: Domain, visits: SimulatedVisit[], dice: Dice): Account {
  const clicks = visits.flatMap(({ ad, at, converted }) =>
    ad?.campaign.platform === 'meta' ? { ...ad.campaign, day: dayOf(new Date(at), timeZone), converted } : [],
  );
  const campaigns = uniqBy(clicks, 'id').map(({ id, name }) => ({ id, name, status: 'ACTIVE' as const }));
  const deliveries = campaigns.flatMap(({ id: campaignId }) =>
    Object.entries(
      groupBy(
        clicks.filter(({ id }) => id === campaignId),
        'day',
      ),
    ).map(([day, landed]) => {
      // Taps that open a lead form are link clicks too, and never reach the site.
      const linkClicks = landed.length + dice.between(1, 5);
      const purchases = landed.filter(({ converted }) => converted).length;
      const spend = String((linkClicks * dice.between(55, 110)) / 100);
      const actions = { lead: dice.between(0, 3), omni_purchase: purchases, purchase: purchases };
      return { campaignId, day, linkClicks, impressions: linkClicks * dice.between(55, 95), spend, actions };
    }),
  );
  const adSets = campaigns.flatMap(({ id: campaignId }) => AUDIENCES.map((name) => makeAdSet({ campaignId, name })));
  const refusal = 'Some detailed targeting options are no longer available. Remove them to publish your changes.';
  adSets.push(makeAdSet({ name: 'Interests, last year', status: 'PAUSED', refusal }));
  return makeAccount({ name: displayName, timeZone, campaigns, deliveries, adSets });
}

/** Connects an Enterprise user's seeded domain to Meta, with matching figures, a month of leads and protection on. */
export async function seedMeta(
  standIn: MetaStandIn,
  user: ApiClient,
  domain: Domain,
  visits: SimulatedVisit[],
): Promise<MetaConnection> {
  const dice = new Dice(visits.length);
  const account = accountFor(domain, visits, dice);
  const forms = seedForms(standIn, dice, account.campaigns[0]?.id);
  const page = makePage({ name: domain.displayName, forms });
  const person = standIn.addPerson({ name: `the owner of ${domain.displayName}`, accounts: [account], pages: [page] });
  const connected = await connectMeta(user, standIn, domain.id, { account, page, person, form: forms[0] });
  await user.call('updateMetaProtection', { body: { domainId: domain.id, enabled: true } });
  return connected;
}
