import { sortBy } from 'lodash-es';
import { Op } from 'sequelize';
import { DAY, HOUR, shift } from '../clock';
import type { Job } from '../jobs/job';
import type { Parts } from '../parts';
import { change } from '../platforms/meta/graph/calls';
import { DEAD_TOKEN, isFailure, isPutOff, REFUSALS } from '../platforms/meta/graph/errors';
import { leadsSince } from '../platforms/meta/graph/lead-ads';
import { pages, type PageRow } from '../platforms/meta/model';
import { forms, refreshForms, type FormRow } from './forms';
import { findStoredIds, takeLead } from './intake';
import { enqueueForPage, findPageLink, type PageKey, type PageLink } from './page-job';

const DAYS_META_KEEPS_LEADS = 90;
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

async function readForm(parts: Parts, link: PageLink, form: FormRow): Promise<void> {
  const { connectionId, pageId, id, readUntil } = form;
  const now = parts.clock.now();
  const oldest = shift(now, -Math.min(DAYS_META_KEEPS_LEADS, parts.settings.RETENTION_DAYS) * DAY);
  const unread = readUntil && shift(readUntil, -OVERLAP);
  // A Page's import stays unfinished for as long as one of its forms cannot be read.
  const isImported = link.page.imported || readUntil !== null;

  for await (const found of leadsSince(link.graph, id, unread && unread > oldest ? unread : oldest)) {
    const stored = await findStoredIds(
      parts,
      link.setup.domainId,
      found.map((lead) => lead.id),
    );
    for (const lead of sortBy(found, 'created_time', 'id')) {
      const isNews = isImported && new Date(lead.created_time ?? now) > shift(now, -NEWS_FOR);
      if (!stored.has(lead.id)) await takeLead(parts, link, { lead, form, by: 'polling', isNews });
    }
  }
  await forms(parts.db).update({ readUntil: now }, { where: { connectionId, pageId, id } });
}

/** Reads the active forms, and each other one once. One form's refusal keeps none of the rest from being read. */
async function readForms(parts: Parts, link: PageLink): Promise<void> {
  const where = { connectionId: link.page.connectionId, pageId: link.page.id, active: false };
  const wasClosed = new Set((await forms(parts.db).findAll({ attributes: ['id'], where })).map(({ id }) => id));
  let refusal: unknown;
  for (const form of await refreshForms(parts, link)) {
    if (!form.active && form.readUntil && wasClosed.has(form.id)) continue;
    await readForm(parts, link, form).catch((error: unknown) => {
      if (!isFailure(error, ...REFUSALS) && !isPutOff(error)) throw error;
      if (error.kind !== 'gone') refusal = error;
    });
  }
  if (refusal) throw refusal;
}

async function follow(parts: Parts, link: PageLink): Promise<Partial<PageRow>> {
  const { page, graph } = link;
  const now = parts.clock.now();
  // A subscription ends unannounced when another person who manages the Page removes the app, so it is renewed.
  const holds = page.state === 'receiving' && Number(page.subscribedAt) > now.getTime() - RENEWED_AFTER;
  const unsubscribed = holds
    ? null
    : await refusalOf(change(graph, 'POST', `${page.id}/subscribed_apps`, { subscribed_fields: 'leadgen' }));
  const unreadable = await refusalOf(readForms(parts, link));
  if (unreadable !== null) return { state: 'no_access', message: unreadable };
  if (unsubscribed !== null) return { state: 'polling', message: unsubscribed, imported: true };
  return { state: 'receiving', message: null, imported: true, ...(!holds && { subscribedAt: now }) };
}

/** The subscription belongs to the app, so it stays while any other connection takes the Page. */
async function leave({ db }: Parts, { page: { connectionId, id }, graph }: PageLink): Promise<void> {
  const takers = await pages(db).count({ where: { id, state: { [Op.ne]: 'off' } } });
  if (takers === 0) await refusalOf(change(graph, 'DELETE', `${id}/subscribed_apps`));
  await pages(db).destroy({ where: { connectionId, id, state: 'off' } });
}

/** Keeps a Page subscribed and reads the leads that no webhook brought. The first time, that is the import. */
export const pollLeads: Job<PageKey> = {
  name: 'pollLeads',
  lane: 'bulk',
  maxAttempts: 4,
  async run(parts, key) {
    const link = await findPageLink(parts, key);
    try {
      if (link?.page.state === 'off') return await leave(parts, link);
      if (!link?.inService) return;
      const outcome = await follow(parts, link);
      const { connectionId, id, state, tokenSealed } = link.page;
      // A choice or a consent made meanwhile wins, and has queued the next run.
      await pages(parts.db).update(outcome, { where: { connectionId, id, state, tokenSealed } });
    } catch (error) {
      if (!isFailure(error, 'throttled')) throw error;
      parts.log.warn({ err: error, connectionId: key.connectionId }, 'polling for leads waits for its next turn');
    }
  },
};

export const scheduleLeadPolling: Job = {
  name: 'scheduleLeadPolling',
  lane: 'bulk',
  cron: '*/5 * * * *',
  async run(parts) {
    for (const { connectionId, id } of await pages(parts.db).findAll({ attributes: ['connectionId', 'id'], raw: true }))
      await enqueueForPage(parts, pollLeads, { connectionId, pageId: id });
  },
};
