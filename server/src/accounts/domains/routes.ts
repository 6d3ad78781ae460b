import { MAX_DOMAINS } from '@clickweir/contract';
import { pageOfList } from '../../core/http/paging';
import { ApiError } from '../../core/http/problem';
import { recordActivity } from '../activity/record';
import { handle } from '../handler';
import { mayAddDomains, withAccountLock } from '../users/model';
import { beginDomainDeletion, domainCleanupOf } from './deletion';
import { domainCreated } from './events';
import { domains, lockDomain } from './model';
import { presentDomain } from './present';
import { listDomainsOf, requireRole } from './roles';
import { renewServerKey } from './server-key';
import { cleaned, refuseDuplicate, updateDomain } from './update';

export const domainHandlers = [
  handle('listDomains', async ({ db, settings }, { actor, query }) => {
    const all = await listDomainsOf(db, actor);
    const page = pageOfList(all, { limit: all.length, ...query });
    return { ...page, items: page.items.map((row) => presentDomain(settings, row)) };
  }),

  handle('createDomain', (deps, { actor, user, body }) => {
    const { db, clock, settings } = deps;
    const { timeZone = 'UTC', ...names } = cleaned(body);
    if (!mayAddDomains(settings, user)) throw new ApiError('invited_only');
    const { id: userId, email: ownerEmail, plan } = user;
    return withAccountLock(db, userId, async (transaction) => {
      if ((await domains(db).count({ where: { userId, deletingSince: null }, transaction })) >= MAX_DOMAINS) {
        throw new ApiError('too_many_domains', { detail: `An account holds at most ${MAX_DOMAINS} domains.` });
      }
      const domain = await domains(db)
        .create({ ...names, userId, timeZone, reportTimeZone: timeZone, createdAt: clock.now() }, { transaction })
        .catch(refuseDuplicate);
      await recordActivity(
        deps,
        actor,
        { domainId: domain.id, action: 'domain.created', target: domain.hostname },
        transaction,
      );
      await domainCreated.publish(deps, domain.get(), transaction);
      // It may have been given its owner's defaults.
      await domain.reload({ transaction });
      return presentDomain(settings, { ...domain.get(), role: 'owner', plan, ownerEmail });
    });
  }),

  handle('getDomain', ({ settings }, { domain }) => presentDomain(settings, domain)),

  handle('updateDomain', (deps, { actor, domain, body }) =>
    deps.db.transaction(async (transaction) => {
      const saved = await lockDomain(deps.db, domain.id, transaction);
      if (!saved) throw new ApiError('not_found');
      // A new hostname ends one site's protection and adds another, and a duplicate would reveal the owner's other sites.
      const { hostname = saved.hostname } = cleaned(body);
      if (hostname !== saved.hostname) await requireRole(deps.db, actor, domain.id, 'owner', transaction);
      await updateDomain(deps, { actor, domain: saved, transaction }, body);
      const changed = await domains(deps.db).findByPk(domain.id, { raw: true, rejectOnEmpty: true, transaction });
      return presentDomain(deps.settings, { ...domain, ...changed });
    }),
  ),

  handle('deleteDomain', async (deps, { actor, domain, query }) => {
    const leftBehind = query.force ? [] : await domainCleanupOf(deps).findLeftBehind(deps, domain.id);
    if (leftBehind.length > 0) throw new ApiError('cleanup_needs_reconnect', { leftBehind });
    await withAccountLock(deps.db, actor.id, async (transaction) => {
      // It may have been handed over meanwhile.
      await requireRole(deps.db, actor, domain.id, 'owner', transaction);
      await beginDomainDeletion(deps, domain.id, transaction);
    });
  }),

  handle('renewServerKey', async (deps, { actor, domain }) => ({
    serverKey: await renewServerKey(deps, actor, domain),
  })),

  handle('verifyDomain', (_deps, { domain }) => ({ verified: domain.verified })),
];
