import { planIncludes, PLANS } from '@clickweir/contract';
import { keyBy } from 'lodash-es';
import { execute } from '../../core/db/sql';
import { unwantedVisitsSeen, visitorErased } from '../../protection/traffic/events';
import { exclusions, setups } from './model';

const FIELDS = ['domainId', 'visitorId', 'sessionId', 'fbp', 'fbc'];
const PLANS_WITH_META = PLANS.filter((plan) => planIncludes(plan, 'meta'));

/**
 * Queues fake or blocked visits for the exclusion audience of those domains that have protection on. A visitor holds
 * one place in the queue, so a flood cannot grow it, and each visit is sent once.
 */
export const noteExclusions = unwantedVisitsSeen.subscribe(async (deps, visits, transaction) => {
  if (visits.length === 0) return;
  const latest = Object.values(keyBy(visits, ({ domainId, visitorId }) => domainId + visitorId));
  // "skip locked" passes over a connection that is being deleted, which would otherwise hold up or fail the batch.
  await execute(
    deps.db,
    `insert into meta_exclusions as held (connection_id, visitor_id, session_id, fbp, fbc, noted_at, waiting)
     select setup.connection_id, visit."visitorId", visit."sessionId", visit.fbp, visit.fbc, $now, true
       from json_to_recordset($visits) as visit("domainId" uuid, "visitorId" uuid, "sessionId" uuid, fbp text, fbc text)
       join meta_setups setup on setup.domain_id = visit."domainId" and setup.protecting
       join domains on domains.id = setup.domain_id
       join users on users.id = domains.user_id and users.plan = any($plans)
        for key share of setup skip locked
     on conflict (connection_id, visitor_id) do update
        set session_id = excluded.session_id, waiting = true,
            fbp = coalesce(excluded.fbp, held.fbp), fbc = coalesce(excluded.fbc, held.fbc),
            noted_at = case when held.waiting then held.noted_at else excluded.noted_at end
      where held.waiting or held.session_id <> excluded.session_id`,
    { visits: JSON.stringify(latest, FIELDS), now: deps.clock.now(), plans: PLANS_WITH_META },
    transaction,
  );
});

/** Drops what is held of a visitor whose data is being erased. */
export const forgetExclusion = visitorErased.subscribe(async ({ db }, { domainId, id: visitorId }, transaction) => {
  const setup = await setups(db).findOne({ where: { domainId }, transaction });
  if (setup) await exclusions(db).destroy({ where: { connectionId: setup.connectionId, visitorId }, transaction });
});
