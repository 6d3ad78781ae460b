import type { ProtectionState } from '@clickweir/contract';
import type { ConnectionRow } from '../../connections/model';
import { execute } from '../../db/sql';
import type { Parts } from '../../parts';
import { accountJob, enqueueForAccount, type AccountLink } from './account-job';
import { reconcileAdSets, unlessSwitched } from './ad-sets';
import { createAudience, listAudiences, listPixels } from './graph/audiences';
import { change } from './graph/calls';
import { isFailure, REFUSALS } from './graph/errors';
import { updateSetup } from './link';
import { adSets, setups } from './model';

/** The chosen pixel. An account's only one needs no choosing. */
async function pixelOf(parts: Parts, link: AccountLink): Promise<string | null> {
  if (link.setup.pixelId) return link.setup.pixelId;
  const [pixel, another] = await listPixels(link.graph, link.accountId);
  if (!pixel || another) return null;
  await updateSetup(parts, link, { pixelId: pixel.id, pixelName: pixel.name });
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

async function protect(parts: Parts, link: AccountLink): Promise<ProtectionState> {
  const { graph, accountId, hostname } = link;
  const pixelId = await pixelOf(parts, link);
  if (!pixelId) return 'needs_pixel';
  const audienceId =
    (await findAudience(link, pixelId)) ??
    (await createAudience(graph, accountId, `Clickweir exclusions: ${hostname} ${tagOf(link, pixelId)}`, pixelId));
  await updateSetup(parts, link, { audienceId });
  await reconcileAdSets(parts, link, audienceId);
  return 'on';
}

async function withdraw(parts: Parts, link: AccountLink): Promise<ProtectionState> {
  const { connectionId, pixelId } = link.setup;
  const audienceId = link.setup.audienceId ?? (pixelId && (await findAudience(link, pixelId)));
  if (!audienceId || !(await reconcileAdSets(parts, link, audienceId))) return 'off';
  // Deleting an audience that an ad set still names could stop that ad set.
  if ((await adSets(parts.db).count({ where: { connectionId } })) > 0) return 'off';
  await change(link.graph, 'DELETE', audienceId).catch((error: unknown) => {
    if (!isFailure(error, 'gone')) throw error;
  });
  await updateSetup(parts, link, { audienceId: null });
  return 'off';
}

async function follow(parts: Parts, link: AccountLink): Promise<[state: ProtectionState, message: string | null]> {
  const { protecting, protectionState } = link.setup;
  try {
    if (protecting) return [await protect(parts, link), null];
    if (protectionState === 'stopping') return [await withdraw(parts, link), null];
    await pixelOf(parts, link);
    return ['off', null];
  } catch (error) {
    if (!isFailure(error, ...REFUSALS)) throw error;
    if (!protecting) return ['off', protectionState === 'stopping' ? error.words : null];
    return error.kind === 'terms' ? ['needs_terms', null] : ['refused', error.words];
  }
}

/** Brings the audience and the ad sets in line with the switch. It also runs on a schedule, to pick up new ad sets. */
export const syncMetaProtection = accountJob('syncMetaProtection', 'protection', async (parts, link) => {
  const { connectionId } = link.setup;
  if (!link.inService && link.setup.protectionState !== 'stopping') return;
  const [protectionState, message] = await follow(parts, link);
  await unlessSwitched(parts, link, async (transaction) => {
    const where = { connectionId };
    await setups(parts.db).update({ protectionState, protectionMessage: message }, { where, transaction });
    await adSets(parts.db).update(
      { state: 'refused', message },
      { where: { ...where, state: 'removing' }, transaction },
    );
  });
});

/** Sets the switch and forgets Meta's refusals, so that setting it as it was is a retry. */
export function switchProtection(parts: Parts, connection: ConnectionRow, protecting: boolean): Promise<void> {
  const { db } = parts;
  const where = { connectionId: connection.id };
  return db.transaction(async (transaction) => {
    const protectionState = protecting ? 'starting' : 'stopping';
    const cleared = { protectionMessage: null, eventsMessage: null };
    await setups(db).update({ protecting, protectionState, ...cleared }, { where, transaction });
    const moot = protecting ? ['refused', 'removing'] : ['refused', 'removed', 'pending'];
    await adSets(db).destroy({ where: { ...where, state: moot }, transaction });
    if (!protecting) {
      await adSets(db).update({ state: 'removing' }, { where, transaction });
      await execute(db, 'delete from meta_exclusions where connection_id = $connectionId', where, transaction);
    }
    await enqueueForAccount(parts, syncMetaProtection, connection, { transaction });
  });
}
