import { compact, uniq } from 'lodash-es';
import moment from 'moment-timezone';
import { Counter } from 'prom-client';
import { Op, type Transaction, type WhereOptions } from 'sequelize';
import { notify } from '../../../accounts/notifications/notify';
import { perServer, type Dependencies } from '../../../core/dependencies';
import { metricsOf } from '../../../core/metrics';
import { answersOf } from '../../../protection/leads/answers';
import { leadAnnounced } from '../../../protection/leads/events';
import { historyOf } from '../../../protection/leads/history';
import { erasedLeads, leads, type LeadRow } from '../../../protection/leads/model';
import { contactKeysOf, scoreLead } from '../../../protection/leads/score/score-lead';
import type { Field, SubmittedLead } from '../graph/lead-ads';
import type { Link } from '../link';
import { noteSubmission, type FormRow } from './forms';

export interface Arrival {
  lead: SubmittedLead;
  form?: FormRow;
  by: 'webhook' | 'polling';
  /** Whether the user is told. */
  isNews: boolean;
}

const arrivalsOf = perServer(
  (deps) =>
    new Counter({
      name: 'clickweir_leads_total',
      help: 'Leads fetched from Meta. Many by polling, after the first import, mean that the webhook is failing.',
      labelNames: ['by'],
      registers: [metricsOf(deps)],
    }),
);

/** Forms are often left in American English wherever they run, so the ad account's zone has a say as well. */
function countriesOf({ connection }: Link, form?: FormRow): string[] {
  const ofZone = moment.tz.zone(connection.timeZone ?? 'UTC')?.countries() ?? [];
  return uniq(compact([form?.locale?.split('_')[1], ...ofZone]));
}

function fieldsOf({ field_data = [], custom_disclaimer_responses = [] }: SubmittedLead): Field[] {
  const consents = custom_disclaimer_responses.map(({ checkbox_key, is_checked }) => ({
    name: checkbox_key,
    values: [is_checked === true || is_checked === '1' ? '✓' : '✗'],
  }));
  return [...field_data, ...consents];
}

/** Scores and stores a lead. However often and by whichever way it comes, it is stored once and announced once. */
export async function takeLead(deps: Dependencies, link: Link, { lead, form, by, isNews }: Arrival): Promise<void> {
  const { db, clock } = deps;
  const { domainId, connectionId } = link.setup;
  const sentAt = new Date(lead.created_time ?? NaN);
  const evidence = { answers: answersOf(fieldsOf(lead), form?.questions ?? []), countries: countriesOf(link, form) };
  const traits = {
    ...contactKeysOf(evidence),
    domainId,
    formId: form?.id ?? null,
    createdAt: sentAt < clock.now() ? sentAt : clock.now(),
  };
  const row = {
    ...traits,
    ...scoreLead({ ...evidence, history: await historyOf(db, traits) }),
    connectionId,
    externalId: lead.id,
    formName: form?.name ?? '',
    campaignId: lead.campaign_id ?? null,
    source: lead.platform ?? null,
    organic: lead.is_organic ?? false,
    answers: evidence.answers,
  };

  await db.transaction(async (transaction) => {
    await leads(db).bulkCreate([row], { ignoreDuplicates: true, returning: false, transaction });
    if (isNews) await announceLeads(deps, { domainId, externalId: lead.id }, transaction);
  });
  if (form) await noteSubmission(deps, form, traits.createdAt);
  arrivalsOf(deps).inc({ by });
}

/** Tells the user of the stored leads that match, unless they have been told. */
export async function announceLeads(
  deps: Dependencies,
  match: WhereOptions<LeadRow>,
  transaction: Transaction,
): Promise<void> {
  const where = { [Op.and]: [match, { notified: false }] };
  const [, untold] = await leads(deps.db).update({ notified: true }, { where, returning: true, transaction });
  for (const lead of untold) {
    await notify(deps, { domainId: lead.domainId, kind: 'lead', targetId: lead.id }, transaction);
    await leadAnnounced.publish(deps, lead.get(), transaction);
  }
}

/** Which of these leads need no fetching, because they are stored or were erased. */
export async function findKnownIds({ db }: Dependencies, domainId: string, externalId: string[]): Promise<Set<string>> {
  const wanted = { attributes: ['externalId'], where: { domainId, externalId }, raw: true };
  // In this order, a lead that is being erased is found in one of the two.
  const known = [...(await leads(db).findAll(wanted)), ...(await erasedLeads(db).findAll(wanted))];
  return new Set(known.map((lead) => lead.externalId));
}
