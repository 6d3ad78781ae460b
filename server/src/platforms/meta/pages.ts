import { map } from 'lodash-es';
import { Op, Transaction } from 'sequelize';
import { changedSettings } from '../../accounts/activity/changes';
import { recordActivity } from '../../accounts/activity/record';
import type { Actor } from '../../accounts/users/actor';
import type { Dependencies } from '../../core/dependencies';
import { enqueue, type Job } from '../../core/jobs/job';
import { findOnSameGrant, type ConnectionRow } from '../../protection/connections/model';
import { DEAD_TOKEN, isFailure, REFUSALS } from './graph/errors';
import { listPages, type Page } from './graph/lead-ads';
import { enqueueForPage } from './leads/page-job';
import { pollLeads } from './leads/polling';
import { findLink, hasLiveToken, personGraph } from './link';
import { pages, setups } from './model';

/** Gives the ids of the Pages to take, from those taken now (null before any choice). Null changes nothing. */
export type PageChoice = (taken: string[] | null) => string[] | null;

/**
 * Changes the connection's Pages. The choice is made under a lock, so that two at once lose nothing. A Page that is
 * among those `offered` takes its token from there. Subscribing, importing and unsubscribing follow in the background.
 */
export function choosePages(
  deps: Dependencies,
  connectionId: string,
  choose: PageChoice,
  offered: Page[],
  actor?: Actor,
): Promise<void> {
  const { db, secrets } = deps;
  const where = { connectionId };
  return db.transaction(async (transaction) => {
    const setup = await setups(db).findByPk(connectionId, { lock: Transaction.LOCK.NO_KEY_UPDATE, transaction });
    const inUse = { where: { ...where, state: { [Op.ne]: 'off' } }, transaction };
    const taken = await pages(db).findAll(inUse);
    const pageIds = setup && choose(setup.pagesChosen ? taken.map(({ id }) => id) : null);
    if (!setup || !pageIds) return;

    await setup.update({ pagesChosen: true }, { transaction });
    await pages(db).update({ state: 'off' }, { where: { ...where, id: { [Op.notIn]: pageIds } }, transaction });
    for (const { id, name = id, access_token: token } of offered) {
      if (!token || !pageIds.includes(id)) continue;
      const values = {
        name,
        tokenSealed: secrets.encrypt(token),
        state: 'starting',
        message: null,
        pausedUntil: null,
      } as const;
      const [updated] = await pages(db).update(values, { where: { ...where, id }, transaction });
      if (!updated) await pages(db).create({ ...values, ...where, id }, { transaction });
    }
    for (const { id } of await pages(db).findAll({ where, transaction }))
      await enqueueForPage(deps, pollLeads, { connectionId, pageId: id }, { transaction });

    const [before, after] = [taken, await pages(db).findAll(inUse)];
    const changes = changedSettings(
      setup.domainId,
      { metaPages: map(before, 'name') },
      { metaPages: map(after, 'name') },
    );
    if (actor) await recordActivity(deps, actor, changes, transaction);
  });
}

/** A Page that this login already uses with another ad account is likely another client's, whose leads must stay there. */
async function servesAnotherAccount({ db }: Dependencies, connection: ConnectionRow, { id }: Page): Promise<boolean> {
  const others = (await findOnSameGrant(db, connection)).filter(
    ({ externalAccountId }) => !externalAccountId || externalAccountId !== connection.externalAccountId,
  );
  return (await pages(db).count({ where: { id, connectionId: map(others, 'id'), state: { [Op.ne]: 'off' } } })) > 0;
}

/** After each consent: takes fresh tokens for the chosen Pages, or chooses the person's only Page. */
export const refreshMetaPages: Job<{ connectionId: string }> = {
  name: 'refreshMetaPages',
  queue: 'prompt',
  maxAttempts: 10,
  async run(deps, { connectionId }) {
    const link = await findLink(deps, { connectionId });
    if (!link?.inService || !hasLiveToken(link.connection)) return;
    const offered = await listPages(personGraph(deps, link.connection)).catch((error: unknown) => {
      if (isFailure(error, ...DEAD_TOKEN, ...REFUSALS)) return [];
      throw error;
    });
    const onlyPage = offered.length === 1 && offered[0];
    const byDefault = onlyPage && !(await servesAnotherAccount(deps, link.connection, onlyPage)) ? [onlyPage.id] : null;
    await choosePages(deps, connectionId, (taken) => taken ?? byDefault, offered);
  },
};

export function renewPageTokens(deps: Dependencies, { id }: ConnectionRow, transaction: Transaction): Promise<void> {
  return enqueue(deps, refreshMetaPages, { connectionId: id }, { key: id, transaction });
}

/** A Page's token acts for the person who consented, and would outlive their own. The Pages stay chosen. */
export async function dropPageTokens(
  { db }: Dependencies,
  { id }: ConnectionRow,
  transaction: Transaction,
): Promise<void> {
  await pages(db).destroy({ where: { connectionId: id, state: 'off' }, transaction });
  await pages(db).update(
    { tokenSealed: '', state: 'no_access', message: null },
    { where: { connectionId: id }, transaction },
  );
}
