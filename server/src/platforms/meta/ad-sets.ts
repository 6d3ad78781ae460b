import type { AdSetState } from '@clickweir/contract';
import { keyBy, sortBy, uniqBy } from 'lodash-es';
import { Transaction } from 'sequelize';
import { select } from '../../db/sql';
import type { Parts } from '../../parts';
import type { AccountLink } from './account-job';
import { excludes, listAdSets, setExclusion, type AdSet } from './graph/audiences';
import { isFailure, isPutOff, type GraphError } from './graph/errors';
import { adSets, setups, type AdSetRow } from './model';

const NO_LONGER_EDITABLE = ['ARCHIVED', 'DELETED'];

/** Each edit sends an ad set back to review, so one that Meta refused or a person undid is not made again unasked. */
function nextState(wanted: boolean, excluded: boolean, before?: AdSetState): AdSetState | null {
  if (wanted === excluded) return wanted ? 'protected' : null;
  if (before === 'refused') return 'refused';
  if (!wanted) return 'removing';
  return before === 'protected' || before === 'removed' ? 'removed' : 'pending';
}

/** Writes only while the switch stands as it did when the job began. Whoever flipped it has queued the next run. */
export function unlessSwitched(
  { db }: Parts,
  { setup: { connectionId, protecting } }: AccountLink,
  write: (transaction: Transaction) => Promise<unknown>,
): Promise<boolean> {
  return db.transaction(async (transaction) => {
    const lock = Transaction.LOCK.NO_KEY_UPDATE;
    if (!(await setups(db).findOne({ where: { connectionId, protecting }, lock, transaction }))) return false;
    await write(transaction);
    return true;
  });
}

async function wantedAdSets({ db }: Parts, { connection, setup }: AccountLink): Promise<(adSet: AdSet) => boolean> {
  if (!setup.protecting || connection.allCampaigns) return () => setup.protecting;
  const sql = `select external_id as id from campaigns where domain_id = $domainId and platform = 'meta' and chosen`;
  const chosen = keyBy(await select<{ id: string }>(db, sql, { domainId: connection.domainId }), 'id');
  return ({ campaign_id = '' }) => campaign_id in chosen;
}

/** Where each of the account's ad sets stands, those that are running first. */
async function survey(parts: Parts, link: AccountLink, audienceId: string): Promise<AdSetRow[]> {
  const { connectionId } = link.setup;
  const listed = uniqBy(await listAdSets(link.graph, link.accountId), 'id');
  const known = keyBy(await adSets(parts.db).findAll({ where: { connectionId }, raw: true }), 'id');
  const isWanted = await wantedAdSets(parts, link);

  return sortBy(listed, (adSet) => adSet.effective_status !== 'ACTIVE').flatMap((adSet) => {
    const { id, name = id, effective_status = '' } = adSet;
    const state = nextState(isWanted(adSet), excludes(adSet, audienceId), known[id]?.state);
    if (!state || NO_LONGER_EDITABLE.includes(effective_status)) return [];
    return { connectionId, id, name, state, message: (state === 'refused' && known[id]?.message) || null };
  });
}

/** Puts the audience on the ad sets that should have it and takes it off the rest. False when the switch was flipped. */
export async function reconcileAdSets(parts: Parts, link: AccountLink, audienceId: string): Promise<boolean> {
  const table = adSets(parts.db);
  const { connectionId } = link.setup;
  const rows = await survey(parts, link, audienceId);
  let isCurrent = await unlessSwitched(parts, link, async (transaction) => {
    await table.destroy({ where: { connectionId }, transaction });
    await table.bulkCreate(rows, { transaction });
  });

  let putOff: GraphError | undefined;
  for (const { id, state } of rows) {
    if (!isCurrent) break;
    if (state !== 'pending' && state !== 'removing') continue;
    const refusal = await setExclusion(link.graph, id, audienceId, state === 'pending').catch((error: unknown) => {
      if (isFailure(error, 'refused', 'denied', 'gone') || isPutOff(error)) return error;
      throw error;
    });
    if (refusal?.kind === 'temporary') {
      putOff = refusal;
      continue;
    }
    isCurrent = await unlessSwitched(parts, link, (transaction) => {
      const row = { where: { connectionId, id }, transaction };
      if (refusal) return table.update({ state: 'refused', message: refusal.words }, row);
      return state === 'pending' ? table.update({ state: 'protected' }, row) : table.destroy(row);
    });
  }
  if (putOff) throw putOff;
  return isCurrent;
}
