import { map, sortBy } from 'lodash-es';
import { col, fn, Op } from 'sequelize';
import { notify } from '../../../accounts/notifications/notify';
import { DAY, HOUR, shift } from '../../../core/clock';
import type { Dependencies } from '../../../core/dependencies';
import { scheduledJob, type Job } from '../../../core/jobs/job';
import { DAYS_META_KEEPS_LEADS } from '../../../protection/leads/model';
import { change } from '../graph/calls';
import { DEAD_TOKEN, isFailure, isPutOff, REFUSALS } from '../graph/errors';
import { leadsSince } from '../graph/lead-ads';
import { pages, type PageRow } from '../model';
import { forms, refreshForms, type FormRow } from './forms';
import { findKnownIds, takeLead } from './intake';
import { enqueueForPage, findPageLink, type PageKey, type PageLink } from './page-job';
import { isDue, mustStop, pauseAfter, pauseWhenThrottled } from './polling-pace';

// A lead can show up in the list some time after it was sent.
const OVERLAP = HOUR;
// What is found after a long outage is listed without a push for each.
const NEWS_FOR = DAY;
const RENEWED_AFTER = 6 * HOUR;

/** Gives Meta's words when it refuses for good, and null when the work was done. */
async function refusalOf(work: Promise<void>): Promise<string | null> {
  try {
    await work;
    return null;
  } catch (error) {
    if (isFailure(error, ...REFUSALS, ...DEAD_TOKEN)) return error.words;
    throw error;
  }
}

async function readForm(deps: Dependencies, link: PageLink, form: FormRow): Promise<void> {
  const { connectionId, pageId, id, readUntil } = form;
  const now = deps.clock.now();
  const oldest = shift(now, -Math.min(DAYS_META_KEEPS_LEADS, deps.settings.RETENTION_DAYS) * DAY);
  const unread = readUntil && shift(readUntil, -OVERLAP);
  // A Page's import stays unfinished for as long as one of its forms cannot be read.
  const isImported = link.page.imported || readUntil !== null;

  for await (const found of leadsSince(link.graph, id, unread && unread > oldest ? unread : oldest)) {
    const known = await findKnownIds(deps, link.setup.domainId, map(found, 'id'));
    for (const lead of sortBy(found, 'created_time', 'id')) {
      const isNews = isImported && new Date(lead.created_time ?? now) > shift(now, -NEWS_FOR);
      if (!known.has(lead.id)) await takeLead(deps, link, { lead, form, by: 'polling', isNews });
    }
  }
  await forms(deps.db).update(
    { readUntil: now, quietSince: fn('coalesce', col('quiet_since'), now) },
    { where: { connectionId, pageId, id } },
  );
}

/** The active forms whose turn it is, and each other one once, the longest unread first. */
async function findDueForms(deps: Dependencies, link: PageLink): Promise<FormRow[]> {
  const { page } = link;
  const listed = sortBy(await refreshForms(deps, link), ({ readUntil }) => Number(readUntil));
  const due = listed.filter((form) => (form.active ? isDue(form, page, deps.clock.now()) : !form.readUntil));
  // Only reading a form shows whether Meta gives out the Page's leads.
  const needsProof = page.state === 'starting' || page.state === 'no_access';
  return due.length === 0 && needsProof ? listed.slice(0, 1) : due;
}

/** One form's refusal keeps none of the rest from being read. */
async function readForms(deps: Dependencies, link: PageLink): Promise<void> {
  let refusal: unknown;
  for (const form of await findDueForms(deps, link)) {
    await readForm(deps, link, form).catch((error: unknown) => {
      if (!isFailure(error, ...REFUSALS) && !isPutOff(error)) throw error;
      if (error.kind !== 'gone') refusal = error;
    });
    if (mustStop(link.usage)) break;
  }
  if (refusal) throw refusal;
}

async function follow(deps: Dependencies, link: PageLink): Promise<Partial<PageRow>> {
  const { page, graph } = link;
  const now = deps.clock.now();
  // A subscription ends unannounced when another person who manages the Page removes the app, so it is renewed.
  const holds = page.state === 'receiving' && Number(page.subscribedAt) > now.getTime() - RENEWED_AFTER;
  const unsubscribed = holds
    ? null
    : await refusalOf(change(graph, 'POST', `${page.id}/subscribed_apps`, { subscribed_fields: 'leadgen' }));
  const unreadable = await refusalOf(readForms(deps, link));
  if (unreadable !== null) return { state: 'no_access', message: unreadable };
  const imported = page.imported || !mustStop(link.usage);
  if (unsubscribed !== null) return { state: 'polling', message: unsubscribed, imported };
  return { state: 'receiving', message: null, imported, ...(!holds && { subscribedAt: now }) };
}

/** The subscription belongs to the app, so it stays while any other connection takes the Page. */
async function leave({ db }: Dependencies, { page: { connectionId, id }, graph }: PageLink): Promise<void> {
  const takers = await pages(db).count({ where: { id, state: { [Op.ne]: 'off' } } });
  if (takers === 0) await refusalOf(change(graph, 'DELETE', `${id}/subscribed_apps`));
  await pages(db).destroy({ where: { connectionId, id, state: 'off' } });
}

/** Stores how a round went, and tells the user when the Page's leads have just stopped. */
function saveOutcome(
  deps: Dependencies,
  { page, setup }: PageLink,
  outcome: Partial<PageRow>,
  pause: number,
): Promise<void> {
  const { connectionId, id, name, state, tokenSealed } = page;
  const pausedUntil = pause > 0 ? shift(deps.clock.now(), pause) : null;
  return deps.db.transaction(async (transaction) => {
    // A choice or a consent made meanwhile wins, and has queued the next run.
    const where = { connectionId, id, state, tokenSealed };
    const [saved] = await pages(deps.db).update({ ...outcome, pausedUntil }, { where, transaction });
    if (saved && outcome.state === 'no_access' && state !== 'no_access')
      await notify(
        deps,
        { domainId: setup.domainId, kind: 'leadsStopped', targetId: connectionId, value: name },
        transaction,
      );
  });
}

/** Keeps a Page subscribed and reads the leads that no webhook brought. The first time, that is the import. */
export const pollLeads: Job<PageKey> = {
  name: 'pollLeads',
  queue: 'bulk',
  maxAttempts: 4,
  async run(deps, key) {
    const link = await findPageLink(deps, key);
    if (!link) return;
    try {
      if (link.page.state === 'off') return await leave(deps, link);
      if (!link.inService || !link.page.tokenSealed) return;
      if (Number(link.page.pausedUntil) > deps.clock.now().getTime()) return;
      const outcome = await follow(deps, link);
      await saveOutcome(deps, link, outcome, pauseAfter(link.usage));
    } catch (error) {
      if (!isFailure(error, 'throttled')) throw error;
      await saveOutcome(deps, link, {}, pauseWhenThrottled(error.wait));
      deps.log.warn({ err: error, connectionId: key.connectionId }, 'polling for leads waits for its next turn');
    }
  },
};

export const scheduleLeadPolling = scheduledJob('scheduleLeadPolling', '*/5 * * * *', async (deps) => {
  for (const { connectionId, id } of await pages(deps.db).findAll({ attributes: ['connectionId', 'id'], raw: true }))
    await enqueueForPage(deps, pollLeads, { connectionId, pageId: id });
});
