import type { AdSetState, AdSetsToRestore, ProtectionState } from '@clickweir/contract';
import { compact, difference, intersection, union, without } from 'lodash-es';
import { Transaction, type UpdateOptions } from 'sequelize';
import type { Change } from '../../accounts/activity/changes';
import { recordActivity } from '../../accounts/activity/record';
import { notify } from '../../accounts/notifications/notify';
import type { Actor } from '../../accounts/users/actor';
import type { Dependencies } from '../../core/dependencies';
import type { ConnectionRow } from '../../protection/connections/model';
import { accountJob, enqueueForAccount, MAX_ATTEMPTS, type AccountLink } from './account-job';
import { findAdSetsHoldingUp, reconcileAdSets, unlessSwitched, type OurAudiences } from './ad-sets';
import { createAudience, listAudiences, listPixels } from './graph/audiences';
import { change } from './graph/calls';
import { isFailure, REFUSALS } from './graph/errors';
import { updateSetup } from './link';
import { adSets, exclusions, setups, type AdSetRow, type SetupRow } from './model';

const NAMED_IN_A_NOTIFICATION = 3;

function changeOfSwitch({ domainId, protecting: before }: SetupRow, after: boolean): Change {
  if (before === after) return { domainId, action: 'connection.retried', target: 'meta' };
  return { domainId, action: 'setting.changed', target: 'metaProtection', before, after };
}

/** The chosen pixel. An account's only one needs no choosing. */
async function pixelOf(deps: Dependencies, link: AccountLink): Promise<string | null> {
  if (link.setup.pixelId) return link.setup.pixelId;
  const [pixel, another] = await listPixels(link.graph, link.accountId);
  if (!pixel || another) return null;
  await updateSetup(deps, link, { pixelId: pixel.id, pixelName: pixel.name });
  return pixel.id;
}

/** Ends the audience's name, by which it is found again after a crash or a reconnection, and told from another domain's. */
function tagOf({ setup }: AccountLink, pixelId: string): string {
  return `(${setup.domainId.slice(0, 8)}/${pixelId.slice(-6)})`;
}

async function findAudience(link: AccountLink, pixelId: string): Promise<string | undefined> {
  const audiences = await listAudiences(link.graph, link.accountId);
  return audiences.find(({ id, name }) => id === link.setup.audienceId || name?.endsWith(tagOf(link, pixelId)))?.id;
}

/** Updates the ad sets, then deletes the unwanted audiences. One that an ad set still names stays, or that ad set could stop. */
async function applyAudiences(deps: Dependencies, link: AccountLink, audiences: OurAudiences): Promise<void> {
  const stuck = await reconcileAdSets(deps, link, audiences);
  if (!stuck) return;
  for (const audienceId of difference(audiences.unwanted, stuck)) {
    await change(link.graph, 'DELETE', audienceId).catch((error: unknown) => {
      if (!isFailure(error, 'gone')) throw error;
    });
  }
  await updateSetup(deps, link, {
    audienceId: audiences.current ?? null,
    formerAudienceIds: intersection(audiences.unwanted, stuck),
  });
}

async function protect(deps: Dependencies, link: AccountLink): Promise<ProtectionState> {
  const { graph, accountId, hostname } = link;
  const pixelId = await pixelOf(deps, link);
  if (!pixelId) return 'needs_pixel';
  const audienceId =
    (await findAudience(link, pixelId)) ??
    (await createAudience(graph, accountId, `Clickweir exclusions: ${hostname} ${tagOf(link, pixelId)}`, pixelId));
  await updateSetup(deps, link, { audienceId });
  await applyAudiences(deps, link, {
    current: audienceId,
    unwanted: without(link.setup.formerAudienceIds, audienceId),
  });
  return 'on';
}

async function withdraw(deps: Dependencies, link: AccountLink): Promise<ProtectionState> {
  const { pixelId, formerAudienceIds } = link.setup;
  const audienceId = link.setup.audienceId ?? (pixelId && (await findAudience(link, pixelId)));
  const unwanted = union(compact([audienceId]), formerAudienceIds);
  if (unwanted.length > 0) await applyAudiences(deps, link, { unwanted });
  return 'off';
}

async function follow(
  deps: Dependencies,
  link: AccountLink,
): Promise<[state: ProtectionState, message: string | null]> {
  const { protecting, protectionState } = link.setup;
  try {
    if (protecting) return [await protect(deps, link), null];
    if (protectionState === 'stopping') return [await withdraw(deps, link), null];
    await pixelOf(deps, link);
    return ['off', null];
  } catch (error) {
    if (!isFailure(error, ...REFUSALS)) throw error;
    if (!protecting) return ['off', protectionState === 'stopping' ? error.words : null];
    return error.kind === 'terms' ? ['needs_terms', null] : ['refused', error.words];
  }
}

async function tellOfHeldDisconnection(deps: Dependencies, link: AccountLink): Promise<void> {
  const names = await findAdSetsHoldingUp(deps, link);
  if (names.length === 0) return;
  const { domainId, connectionId: targetId } = link.setup;
  const value = names.slice(0, NAMED_IN_A_NOTIFICATION).join(', ');
  await notify(deps, { domainId, kind: 'disconnectHeld', targetId, value, count: names.length });
}

/** Brings the audience and the ad sets in line with the switch. It also runs on a schedule, to pick up new ad sets. */
export const syncMetaProtection = accountJob('syncMetaProtection', 'protection', async (deps, link) => {
  const { connectionId } = link.setup;
  if (!link.inService && link.setup.protectionState !== 'stopping') return;
  const [protectionState, message] = await follow(deps, link).catch(async (error: unknown) => {
    if (isFailure(error, 'throttled')) throw error;
    await setups(deps.db).increment('failedSyncs', { where: { connectionId } });
    if (link.setup.failedSyncs + 1 === MAX_ATTEMPTS) await tellOfHeldDisconnection(deps, link);
    throw error;
  });
  await unlessSwitched(deps, link, async (transaction) => {
    const where = { connectionId };
    await setups(deps.db).update(
      { protectionState, protectionMessage: message, failedSyncs: 0 },
      { where, transaction },
    );
    await adSets(deps.db).update(
      { state: 'refused', message },
      { where: { ...where, state: 'removing' }, transaction },
    );
  });
  if (link.setup.protectionState === 'stopping') await tellOfHeldDisconnection(deps, link);
});

/** Sets the switch and tries again what Meta refused, so that setting it as it was is a retry. */
export function switchProtection(
  deps: Dependencies,
  connection: ConnectionRow,
  protecting: boolean,
  { actor, restore = [] }: { actor?: Actor; restore?: AdSetsToRestore } = {},
): Promise<void> {
  const { db } = deps;
  const where = { connectionId: connection.id };
  return db.transaction(async (transaction) => {
    const lock = Transaction.LOCK.NO_KEY_UPDATE;
    const setup = await setups(db).findOne({ where, lock, transaction });
    if (!setup) return;
    if (actor) await recordActivity(deps, actor, changeOfSwitch(setup, protecting), transaction);
    const among = (...state: AdSetState[]): UpdateOptions<AdSetRow> => ({ where: { ...where, state }, transaction });
    if (setup.protecting !== protecting) await adSets(db).destroy(among('refused', 'removed', 'pending'));
    const cleared = { protectionMessage: null, eventsMessage: null, failedSyncs: 0 };
    await setup.update(
      { protecting, protectionState: protecting ? 'starting' : 'stopping', ...cleared },
      { transaction },
    );

    if (protecting) {
      await adSets(db).update({ state: 'pending', message: null }, among('refused', 'removing'));
      const restored = { ...where, state: 'removed', ...(restore !== 'all' && { id: restore }) };
      await adSets(db).update({ state: 'pending' }, { where: restored, transaction });
    } else {
      await adSets(db).update({ state: 'removing', message: null }, among('refused', 'protected'));
      await exclusions(db).destroy({ where, transaction });
    }
    await enqueueForAccount(deps, syncMetaProtection, connection, { transaction });
  });
}
