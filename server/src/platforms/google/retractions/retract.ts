import { Op, type Transaction, type WhereOptions } from 'sequelize';
import { lockDomain } from '../../../accounts/domains/model';
import { SECOND, shift } from '../../../core/clock';
import type { Dependencies } from '../../../core/dependencies';
import { enqueue, type Job } from '../../../core/jobs/job';
import { conversionLabelled, conversions, type ConversionRow } from '../../../protection/traffic/conversions';
import { callGoogle } from '../access';
import { retractionOf } from '../adjustments';
import { asGoogleFailure, type GoogleFailure } from '../failure';
import type { Link } from '../links';
import { oldestRetractable, progressAfter, type Progress } from './outcome';
import { findRetractionSetting, type RetractionSettingRow } from './setting';

/** A retraction cannot be taken back, so a slip of the thumb gets this long for Undo. */
const TIME_TO_UNDO = 10 * SECOND;
/** Google takes 2,000. Fewer keep the domain's lock short while the outcomes are written. */
const ROWS_PER_CALL = 100;

const IS_PENDING = { retractAt: { [Op.ne]: null } };

/** A refusal never marks the connection as broken: its exclusions may work all the same. */
async function send(
  deps: Dependencies,
  { connection, customerId, managerId }: Link,
  { ownerId, actionId }: RetractionSettingRow,
  due: ConversionRow[],
): Promise<(GoogleFailure | null)[]> {
  const action = `customers/${ownerId}/conversionActions/${actionId}`;
  const retractions = due.map(({ orderId }) => retractionOf(action, orderId ?? '', deps.clock.now()));
  try {
    return await callGoogle(deps, connection, { purpose: 'imports', customerId }, (client, token) =>
      client.retractConversions(token, { customerId: ownerId, managerId }, retractions),
    );
  } catch (error) {
    const failure = asGoogleFailure(error);
    deps.log.warn({ err: failure, connectionId: connection.id }, 'Google Ads took no retractions');
    return due.map(() => failure);
  }
}

/** Ends the waits that can lead nowhere, and queues the job for the earliest other. The caller holds the domain's lock. */
async function planNext(deps: Dependencies, domainId: string, transaction: Transaction): Promise<void> {
  const table = conversions(deps.db);
  const end = (retraction: Progress['retraction'], which: WhereOptions<ConversionRow> = {}): Promise<unknown> =>
    table.update({ retraction, retractAt: null }, { where: { domainId, ...IS_PENDING, ...which }, transaction });

  const { setting } = await findRetractionSetting(deps.db, domainId, transaction);
  await end(null, setting?.enabled ? { label: { [Op.ne]: 'fake' } } : {});
  await end('no_order_id', { orderId: null });
  await end('expired', { createdAt: { [Op.lt]: oldestRetractable(deps.clock.now()) } });
  const next = await table.findOne({ where: { domainId, ...IS_PENDING }, order: ['retractAt'], transaction });
  if (!next?.retractAt) return;
  const timing = { transaction, runAt: next.retractAt, key: domainId, serial: `retract ${domainId}` };
  await enqueue(deps, retractConversions, { domainId }, timing);
}

/** Brings the retractions of a domain, or of one conversion, in line with the labels and the switch. */
export async function requestRetractions(
  deps: Dependencies,
  which: { domainId: string; id?: string },
  transaction: Transaction,
): Promise<void> {
  const isCounted = { [Op.or]: [{ retraction: null }, { retraction: { [Op.ne]: 'retracted' } }] };
  await conversions(deps.db).update(
    { retraction: 'waiting', retractAt: shift(deps.clock.now(), TIME_TO_UNDO) },
    { where: { ...which, ...isCounted, ...(!which.id && { label: 'fake' }) }, transaction },
  );
  await planNext(deps, which.domainId, transaction);
}

export const retractWhenLabelled = conversionLabelled.subscribe((deps, { domainId, id }, transaction) =>
  requestRetractions(deps, { domainId, id }, transaction),
);

export const retractConversions: Job<{ domainId: string }> = {
  name: 'retractConversions',
  queue: 'bulk',
  async run(deps, { domainId }) {
    const { db, clock } = deps;
    const { link, setting } = await findRetractionSetting(db, domainId);
    const isDue = { domainId, retractAt: { [Op.lte]: clock.now() } };
    const due = await conversions(db).findAll({ where: isDue, order: ['retractAt'], limit: ROWS_PER_CALL, raw: true });
    const failures = link && setting?.enabled && due.length > 0 ? await send(deps, link, setting, due) : [];

    await db.transaction(async (transaction) => {
      if (!(await lockDomain(db, domainId, transaction))) return;
      for (const [index, failure] of failures.entries()) {
        const { id, createdAt } = due[index] as ConversionRow;
        const progress = progressAfter(failure, createdAt, clock.now());
        // The user may have undone the label meanwhile. What Google did is told all the same.
        const where = { domainId, id, ...(progress.retraction !== 'retracted' && IS_PENDING) };
        await conversions(db).update(progress, { where, transaction });
      }
      await planNext(deps, domainId, transaction);
    });
  },
};
