import { Op, Transaction } from 'sequelize';
import type { Job } from '../../jobs/job';
import { enqueueForPage } from '../../leads/page-job';
import { pollLeads } from '../../leads/polling';
import type { Parts } from '../../parts';
import { DEAD_TOKEN, isFailure, REFUSALS } from './graph/errors';
import { listPages, type Page } from './graph/lead-ads';
import { findLink, hasLiveToken, personGraph } from './link';
import { pages, setups } from './model';

/**
 * Makes these the connection's Pages. Each must be among those `offered` with a token, or be chosen already.
 * Subscribing, importing and unsubscribing follow in the background.
 */
export async function choosePages(
  parts: Parts,
  connectionId: string,
  pageIds: string[],
  offered: Page[],
  transaction?: Transaction,
): Promise<void> {
  const { db, secrets } = parts;
  if (!transaction) return db.transaction((own) => choosePages(parts, connectionId, pageIds, offered, own));
  const where = { connectionId };
  await setups(db).update({ pagesChosen: true }, { where, transaction });
  await pages(db).update({ state: 'off' }, { where: { ...where, id: { [Op.notIn]: pageIds } }, transaction });
  for (const { id, name = id, access_token: token } of offered) {
    if (!token || !pageIds.includes(id)) continue;
    const values = { name, tokenSealed: secrets.encrypt(token), state: 'starting', message: null } as const;
    const [updated] = await pages(db).update(values, { where: { ...where, id }, transaction });
    if (!updated) await pages(db).create({ ...values, ...where, id }, { transaction });
  }
  for (const { id } of await pages(db).findAll({ where, transaction }))
    await enqueueForPage(parts, pollLeads, { connectionId, pageId: id }, { transaction });
}

/** After each consent: takes fresh tokens for the chosen Pages, or chooses the person's only Page. */
export const refreshMetaPages: Job<{ connectionId: string }> = {
  name: 'refreshMetaPages',
  lane: 'prompt',
  maxAttempts: 10,
  async run(parts, { connectionId }) {
    const { db } = parts;
    const link = await findLink(parts, { connectionId });
    if (!link?.inService || !hasLiveToken(link.connection)) return;
    const offered = await listPages(personGraph(parts, link.connection)).catch((error: unknown) => {
      if (isFailure(error, ...DEAD_TOKEN, ...REFUSALS)) return [];
      throw error;
    });

    // Under the lock, because the user may be choosing, or disconnecting, at this moment.
    await db.transaction(async (transaction) => {
      const setup = await setups(db).findByPk(connectionId, { lock: Transaction.LOCK.NO_KEY_UPDATE, transaction });
      if (!setup || (!setup.pagesChosen && offered.length !== 1)) return;
      const where = { connectionId, state: { [Op.ne]: 'off' } };
      const chosen = setup.pagesChosen ? await pages(db).findAll({ where, transaction }) : offered;
      const pageIds = chosen.map(({ id }) => id);
      await choosePages(parts, connectionId, pageIds, offered, transaction);
    });
  },
};
