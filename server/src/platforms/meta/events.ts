import { difference, keyBy, map } from 'lodash-es';
import { Op } from 'sequelize';
import { DAY, HOUR, MINUTE, SECOND, shift } from '../../core/clock';
import { select } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import { SESSIONS_WITH_CLICKS } from '../../protection/traffic/clicks';
import { ACTIVE_BLOCKS, coveredBy } from '../../protection/traffic/coverage';
import type { SessionRow } from '../../protection/traffic/model';
import { accountJob, enqueueForAccount, type AccountJob } from './account-job';
import { EVENTS_PER_CALL, EXCLUSION_EVENT, sendEvents } from './graph/audiences';
import { isFailure, REFUSALS } from './graph/errors';
import { personGraph, updateSetup, type Link } from './link';
import { exclusions, type ExclusionRow } from './model';

/** Nobody can be taken out of an audience, so a verdict gets this long to be withdrawn before it is sent. */
const SETTLING_TIME = 5 * MINUTE;
// One event older than seven days fails its whole call.
const OLDEST_EVENT = 6 * DAY;
// Enough to corner two bad events among a thousand by halving.
const MAX_REFUSED_CALLS = 22;
const PIXEL_COOKIE = /^fb\.\d\.\d{13}\.[\w.-]+$/;

type Offence = Pick<SessionRow, 'ip' | 'userAgent' | 'fbclid' | 'startedAt'> & { sessionId: string };

/**
 * The visits that still deserve it. Sharing a carrier's address with an offender for an hour is no reason to lose a
 * month of ads, so a visit that is not itself fake needs a block that lasts.
 */
function findOffences(
  { db, clock }: Dependencies,
  { setup: { domainId } }: Link,
  waiting: ExclusionRow[],
): Promise<Offence[]> {
  const lastingBlocks = `${ACTIVE_BLOCKS} and (fake or expires_at is null or expires_at > $lasting)`;
  return select<Offence>(
    db,
    `select id as "sessionId", host(ip) as ip, user_agent as "userAgent", fbclid, started_at as "startedAt"
       from (${SESSIONS_WITH_CLICKS}) visitors
      where domain_id = $domainId and id = any($ids::uuid[]) and user_agent <> '' and started_at > $oldest
        and not ${coveredBy('from allowlist_entries where domain_id = $domainId')}
        and (fake and not caused_block and not under_block or ${coveredBy(lastingBlocks)})`,
    {
      domainId,
      ids: map(waiting, 'sessionId'),
      oldest: shift(clock.now(), -OLDEST_EVENT),
      lasting: shift(clock.now(), HOUR),
    },
  );
}

function eventOf(
  hostname: string,
  visit: Offence & Partial<ExclusionRow>,
): { event_id: string } & Record<string, unknown> {
  const { sessionId, ip, userAgent, fbclid, startedAt, fbp, fbc } = visit;
  const firstValid = (...cookies: unknown[]): unknown => cookies.find((cookie) => PIXEL_COOKIE.test(String(cookie)));
  // The cookie can be left from an earlier click.
  const click = fbclid && !fbc?.endsWith(fbclid) && `fb.1.${startedAt.getTime()}.${fbclid}`;
  return {
    event_name: EXCLUSION_EVENT,
    event_time: Math.floor(startedAt.getTime() / SECOND),
    event_id: sessionId,
    action_source: 'website',
    event_source_url: `https://${hostname}/`,
    user_data: {
      client_ip_address: ip,
      client_user_agent: userAgent,
      fbc: firstValid(click, fbc),
      fbp: firstValid(fbp),
    },
  };
}

/** Sends the queued visits to the pixel, whose event puts them in the audience. */
export const sendMetaEvents: AccountJob = accountJob('sendMetaEvents', 'protection', async (deps, link) => {
  const { db, clock } = deps;
  const { connectionId, protecting, pixelId, audienceId } = link.setup;
  if (!link.inService || !protecting || !pixelId || !audienceId) return;
  const queued = { connectionId, waiting: true };
  const waiting = await exclusions(db).findAll({
    where: { ...queued, notedAt: { [Op.lte]: shift(clock.now(), -SETTLING_TIME) } },
    order: ['notedAt'],
    limit: EVENTS_PER_CALL,
    raw: true,
  });
  const finish = (sessionId: string[], sentAt?: Date): Promise<unknown> =>
    exclusions(db).update({ waiting: false, fbp: null, fbc: null, sentAt }, { where: { ...queued, sessionId } });

  // Events have a limit of their own, and spend none of the ad account's points.
  const graph = personGraph(deps, link.connection);
  let refusedCalls = 0;
  const send = async (events: { event_id: string }[]): Promise<void> => {
    try {
      await sendEvents(graph, pixelId, events);
      await finish(map(events, 'event_id'), clock.now());
      await updateSetup(deps, link, { eventsMessage: null });
    } catch (error) {
      if (!isFailure(error, ...REFUSALS)) throw error;
      if (refusedCalls++ === 0) await updateSetup(deps, link, { eventsMessage: error.words });
      if (error.kind !== 'refused' || refusedCalls > MAX_REFUSED_CALLS) return;
      if (events.length === 1) return void (await finish(map(events, 'event_id')));
      const half = Math.ceil(events.length / 2);
      for (const part of [events.slice(0, half), events.slice(half)]) await send(part);
    }
  };

  const offences = await findOffences(deps, link, waiting);
  await finish(difference(map(waiting, 'sessionId'), map(offences, 'sessionId')));
  const cookies = keyBy(waiting, 'sessionId');
  const events = offences.map((offence) => eventOf(link.hostname, { ...cookies[offence.sessionId], ...offence }));
  if (events.length > 0) await send(events);
  if (waiting.length === EVENTS_PER_CALL && refusedCalls === 0)
    await enqueueForAccount(deps, sendMetaEvents, link.connection);
});
