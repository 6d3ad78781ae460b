import { map } from 'lodash-es';
import { Op } from 'sequelize';
import { HOUR, MINUTE, SECOND, shift } from '../../../core/clock';
import { column } from '../../../core/db/column';
import { defineModel, type RowOf, type Stored } from '../../../core/db/model';
import type { Dependencies } from '../../../core/dependencies';
import type { Job } from '../../../core/jobs/job';
import { GraphError, isFailure } from '../graph/errors';
import { getLead } from '../graph/lead-ads';
import { forms, noteSubmission, refreshForms, type FormRow } from './forms';
import { announceLeads, findKnownIds, takeLead } from './intake';
import { enqueueForPage, findPageLink, type PageKey, type PageLink } from './page-job';
import { pollLeads } from './polling';

type Delivery = Stored<DeliveryRow>;

/** A lead that the webhook announced and that is still to be fetched. */
export const deliveries = defineModel('lead_deliveries', {
  connectionId: column.uuid.key(),
  pageId: column.text.key(),
  externalId: column.text.key(),
  formId: column.text.nullable(),
  attempts: column.smallint,
  announcedAt: column.timer,
  dueAt: column.timer,
});
export type DeliveryRow = RowOf<typeof deliveries>;

const FETCHED_TOGETHER = 10;
const LONGEST_PAUSE = 10 * MINUTE;
// After this, polling is left to find the lead. A new one can be unknown to Meta for a moment; its test id always is.
const KEEP_TRYING = { outage: 36 * HOUR, refusal: 2 * MINUTE };
const TRIES_FOR_A_FORM = 3;

const isOutage = (error: unknown): boolean => isFailure(error, 'temporary', 'too_large', 'throttled');

async function putOff({ clock, log }: Dependencies, delivery: Delivery, error: GraphError): Promise<void> {
  log.warn({ err: error, connectionId: delivery.connectionId }, 'a lead could not be fetched');
  const now = clock.now();
  if (shift(delivery.announcedAt, KEEP_TRYING[isOutage(error) ? 'outage' : 'refusal']) < now) return delivery.destroy();
  const pause = Math.max(error.wait, Math.min(LONGEST_PAUSE, SECOND * 2 ** delivery.attempts));
  await delivery.update({ attempts: delivery.attempts + 1, dueAt: shift(now, pause) });
}

/** A refused lead may mean that the Page has shut us out, which polling its form finds out at once. */
async function checkAccess(deps: Dependencies, { connectionId, pageId, formId }: Delivery): Promise<void> {
  if (formId) await noteSubmission(deps, { connectionId, id: formId }, deps.clock.now());
  await enqueueForPage(deps, pollLeads, { connectionId, pageId });
}

/** Finds a lead's form, and asks Meta at most once a run for forms that are new. A lead never waits long for its form. */
function formFinder(
  deps: Dependencies,
  link: PageLink,
): (id: string | null, attempts: number) => Promise<FormRow | undefined> {
  let refreshed: Promise<FormRow[]> | undefined;
  return async (id, attempts) => {
    if (!id) return undefined;
    const known = await forms(deps.db).findOne({ where: { connectionId: link.connection.id, id }, raw: true });
    try {
      return known ?? (await (refreshed ??= refreshForms(deps, link))).find((form) => form.id === id);
    } catch (error) {
      if (!(error instanceof GraphError) || (isOutage(error) && attempts < TRIES_FOR_A_FORM)) throw error;
      return undefined;
    }
  };
}

/** Gives false when Meta failed every call, so that the rest of a large delivery does not hammer it. */
async function fetchTogether(deps: Dependencies, link: PageLink, due: Delivery[]): Promise<boolean> {
  const { domainId } = link.setup;
  const formOf = formFinder(deps, link);
  const known = await findKnownIds(deps, domainId, map(due, 'externalId'));
  const fetches = await Promise.allSettled(
    due.map(async ({ externalId }) => (known.has(externalId) ? null : getLead(link.graph, externalId))),
  );

  // One by one, because each lead is part of the next one's history.
  for (const [index, delivery] of due.entries()) {
    const fetched = fetches[index];
    try {
      if (fetched?.status === 'rejected') throw fetched.reason;
      const lead = fetched?.value;
      if (lead) {
        const form = await formOf(lead.form_id ?? delivery.formId, delivery.attempts);
        await takeLead(deps, link, { lead, form, by: 'webhook', isNews: true });
      } else {
        // The silent first import may have overtaken the webhook of a new lead.
        const isNew = { createdAt: { [Op.gt]: shift(delivery.announcedAt, -HOUR) } };
        const match = { domainId, externalId: delivery.externalId, ...isNew };
        await deps.db.transaction((transaction) => announceLeads(deps, match, transaction));
      }
      await delivery.destroy();
    } catch (error) {
      if (!(error instanceof GraphError)) throw error;
      if (!isOutage(error) && delivery.attempts === 0) await checkAccess(deps, delivery);
      await putOff(deps, delivery, error);
    }
  }
  return !fetches.every((fetched) => fetched.status === 'rejected' && isOutage(fetched.reason));
}

export const fetchLeads: Job<PageKey> = {
  name: 'fetchLeads',
  queue: 'prompt',
  maxAttempts: 10,
  async run(deps, key) {
    const { db, clock } = deps;
    const link = await findPageLink(deps, key);
    if (!link?.inService) return void (await deliveries(db).destroy({ where: key }));

    for (let isWorking = true; isWorking;) {
      const due = await deliveries(db).findAll({
        where: { ...key, dueAt: { [Op.lte]: clock.now() } },
        order: ['dueAt', 'externalId'],
        limit: FETCHED_TOGETHER,
      });
      isWorking = due.length > 0 && (await fetchTogether(deps, link, due));
    }
    const next = await deliveries(db).findOne({ where: key, order: ['dueAt'] });
    if (!next) return;
    const soonest = shift(clock.now(), SECOND);
    await enqueueForPage(deps, fetchLeads, key, { runAt: next.dueAt > soonest ? next.dueAt : soonest });
  },
};
