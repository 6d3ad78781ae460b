import type { AdSetState } from '@clickweir/contract';
import { compact, keyBy, sortBy, uniq, uniqBy, without } from 'lodash-es';
import { Transaction } from 'sequelize';
import type { Dependencies } from '../../core/dependencies';
import { campaigns } from '../../protection/connections/figure-models';
import type { AccountLink } from './account-job';
import {
  changeExclusions,
  excludes,
  isEditable,
  listAdSets,
  type AdSet,
  type ExclusionChange,
} from './graph/audiences';
import { isFailure, isPutOff, REFUSALS, type GraphError } from './graph/errors';
import type { Link } from './link';
import { adSets, setups, type AdSetRow, type SetupRow } from './model';

export interface OurAudiences {
  /** The one that protected ad sets exclude, while protection is on. */
  current?: string;
  /** Those to be taken off every ad set. */
  unwanted: string[];
}

/** What one ad set excludes of ours, and what must change. */
interface Plan extends ExclusionChange {
  id: string;
  name: string;
  holds: string[];
}

/** Each edit sends an ad set back to review, so one that Meta refused or a person undid is not made again unasked. */
function nextState({ add, remove, holds }: Plan, before?: AdSetState): AdSetState | null {
  if (remove.length === 0 && (!add || holds.includes(add))) return add ? 'protected' : null;
  if (before === 'refused') return 'refused';
  if (!add) return 'removing';
  return holds.length === 0 && (before === 'protected' || before === 'removed') ? 'removed' : 'pending';
}

/** The names of the ad sets that exclude one of our audiences. */
export async function findAdSetsWithAudience(
  { db }: Dependencies,
  { connectionId, protecting }: SetupRow,
  transaction?: Transaction,
): Promise<string[]> {
  // While protection is off, what Meta refused was the removal.
  const where = { connectionId, state: ['protected', 'removing', ...(protecting ? [] : ['refused'])] };
  return (await adSets(db).findAll({ where, order: ['name'], transaction })).map(({ name }) => name);
}

/** Retry needs the token, so a disconnection waits on the ad sets that refused, while its user can still decide. */
export async function findAdSetsHoldingUp(
  deps: Dependencies,
  { connection, setup, entitled }: Link,
): Promise<string[]> {
  return connection.disconnectingSince && entitled && !setup.leftBehindAccepted
    ? findAdSetsWithAudience(deps, setup)
    : [];
}

/** Writes only while the switch stands as it did when the job began. Whoever flipped it has queued the next run. */
export function unlessSwitched(
  { db }: Dependencies,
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

async function wantedAdSets(
  { db }: Dependencies,
  { connection, setup }: AccountLink,
): Promise<(adSet: AdSet) => boolean> {
  if (!setup.protecting || connection.allCampaigns) return () => setup.protecting;
  const where = { domainId: connection.domainId, platform: 'meta', chosen: true };
  const chosen = keyBy(await campaigns(db).findAll({ where, raw: true }), 'externalId');
  return ({ campaign_id = '' }) => campaign_id in chosen;
}

/** A plan for each of the account's editable ad sets, those that are running first. */
async function planAdSets(deps: Dependencies, link: AccountLink, { current, unwanted }: OurAudiences): Promise<Plan[]> {
  const listed = uniqBy(await listAdSets(link.graph, link.accountId), 'id').filter(isEditable);
  const isWanted = await wantedAdSets(deps, link);

  return sortBy(listed, (adSet) => adSet.effective_status !== 'ACTIVE').map((adSet) => {
    const { id, name = id } = adSet;
    const holds = compact([current, ...unwanted]).filter((audienceId) => excludes(adSet, audienceId));
    const add = isWanted(adSet) ? current : undefined;
    return { id, name, holds, add, remove: add ? without(holds, add) : holds };
  });
}

/** Stores each ad set's state, and gives the plans that call for an edit. */
async function storeStates(
  { db }: Dependencies,
  connectionId: string,
  plans: Plan[],
  transaction: Transaction,
): Promise<Plan[]> {
  const known = keyBy(await adSets(db).findAll({ where: { connectionId }, raw: true, transaction }), 'id');
  const [rows, edits]: [AdSetRow[], Plan[]] = [[], []];
  for (const plan of plans) {
    const { id, name } = plan;
    const state = nextState(plan, known[id]?.state);
    if (state)
      rows.push({ connectionId, id, name, state, message: (state === 'refused' && known[id]?.message) || null });
    if (state === 'pending' || state === 'removing') edits.push(plan);
  }
  await adSets(db).destroy({ where: { connectionId }, transaction });
  await adSets(db).bulkCreate(rows, { transaction });
  return edits;
}

/**
 * Puts the current audience on the ad sets that should have it, and takes ours off the rest. Gives the audiences that
 * some ad set would not let go of, or null when the switch was flipped meanwhile.
 */
export async function reconcileAdSets(
  deps: Dependencies,
  link: AccountLink,
  audiences: OurAudiences,
): Promise<string[] | null> {
  const table = adSets(deps.db);
  const { connectionId } = link.setup;
  const unfinished = new Set(await planAdSets(deps, link, audiences));
  let edits: Plan[] = [];
  let isCurrent = await unlessSwitched(deps, link, async (transaction) => {
    edits = await storeStates(deps, connectionId, [...unfinished], transaction);
  });

  let putOff: GraphError | undefined;
  for (const plan of edits) {
    if (!isCurrent) break;
    const refusal = await changeExclusions(link.graph, plan.id, plan).catch((error: unknown) => {
      if (isFailure(error, 'refused', 'denied', 'gone') || isPutOff(error)) return error;
      throw error;
    });
    if (refusal && !REFUSALS.includes(refusal.kind)) {
      putOff = refusal;
      continue;
    }
    if (!refusal) unfinished.delete(plan);
    isCurrent = await unlessSwitched(deps, link, (transaction) => {
      const row = { where: { connectionId, id: plan.id }, transaction };
      if (refusal) return table.update({ state: 'refused', message: refusal.words }, row);
      return plan.add ? table.update({ state: 'protected' }, row) : table.destroy(row);
    });
  }
  if (putOff) throw putOff;
  return isCurrent ? uniq([...unfinished].flatMap(({ remove }) => remove)) : null;
}
