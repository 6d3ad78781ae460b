/** The delivery log holds addresses and leads' answers, so erasure, hand-over and retention apply to it too. */
import { map } from 'lodash-es';
import { col, fn, type Sequelize, type Transaction } from 'sequelize';
import { domainCreated, domainHandedOver } from '../../accounts/domains/events';
import { DAY, shift } from '../../core/clock';
import { inBatches } from '../../core/db/batches';
import { execute, select } from '../../core/db/sql';
import { scheduledJob } from '../../core/jobs/job';
import { leadErased } from '../../protection/leads/events';
import { conversionErased } from '../../protection/traffic/conversions';
import { visitorErased } from '../../protection/traffic/events';
import { markDomains } from './endpoints';
import { deliveries, endpoints } from './model';

const DAYS_LOGGED = 30;
const LINES_LOGGED = 1000;
const ROWS_PER_BATCH = 1000;

const ITEMS = 'from jsonb_array_elements(items) item';
const IS_ERASED = `array[item ->> 'id', item ->> 'visitorId', item ->> 'value', item #>> '{details,value}'] && $keys::text[]`;

/** Takes the items with these ids or addresses out of a domain's messages, whether sent or waiting. */
async function eraseItems(db: Sequelize, domainId: string, keys: string[], transaction: Transaction): Promise<void> {
  // The receiver's answer may quote them.
  const sql = `
    update webhook_deliveries
       set count = count - (select count(*) ${ITEMS} where ${IS_ERASED}), answer = null,
           items = coalesce((select jsonb_agg(item) ${ITEMS} where not ${IS_ERASED}), '[]')
     where domain_id = $domainId and exists (select ${ITEMS} where ${IS_ERASED})`;
  if (await execute(db, sql, { domainId, keys }, transaction))
    await deliveries(db).destroy({ where: { domainId, count: 0 }, transaction });
}

const CONVERSIONS_OF_VISITOR = `
  select id from conversions
   where domain_id = $domainId and session_id in (select id from sessions where domain_id = $domainId and visitor_id = $id)`;

export const upkeepSubscriptions = [
  ...[leadErased, conversionErased].map((erased) =>
    erased.subscribe(({ db }, { domainId, id }, transaction) =>
      eraseItems(db, domainId, [id.toLowerCase()], transaction),
    ),
  ),

  visitorErased.subscribe(async ({ db }, { domainId, id, identifiers }, transaction) => {
    const converted = await select<{ id: string }>(db, CONVERSIONS_OF_VISITOR, { domainId, id }, transaction);
    await eraseItems(db, domainId, [...identifiers, ...map(converted, 'id')], transaction);
  }),

  domainCreated.subscribe(({ db }, { userId }, transaction) => markDomains(db, userId, transaction)),

  domainHandedOver.subscribe(async ({ db }, { domainId, fromUserId, toUserId }, transaction) => {
    await deliveries(db).destroy({ where: { domainId }, transaction });
    await endpoints(db).update(
      { domainIds: fn('array_remove', col('domain_ids'), domainId) },
      { where: { userId: fromUserId }, transaction },
    );
    await markDomains(db, toUserId, transaction);
  }),
];

const PRUNE = `
  delete from webhook_deliveries where id in (
    select id from (select id, state, created_at, row_number() over (partition by endpoint_id order by created_at desc, id desc)
                      from webhook_deliveries) logged
     where created_at < $before or (row_number > ${LINES_LOGGED} and state <> 'pending') limit ${ROWS_PER_BATCH})`;

export const pruneWebhookLog = scheduledJob('pruneWebhookLog', '9,24,39,54 * * * *', async (deps) => {
  const { db, clock, settings } = deps;
  const before = shift(clock.now(), -Math.min(DAYS_LOGGED, settings.RETENTION_DAYS) * DAY);
  await inBatches(async () => (await execute(db, PRUNE, { before })) === ROWS_PER_BATCH);
});
