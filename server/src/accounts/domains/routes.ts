import { canonicalTimeZone, MAX_DOMAINS, mergeChoice, type RouteBody } from '@clickweir/contract';
import { Transaction, UniqueConstraintError } from 'sequelize';
import { pageOfList } from '../../core/http/paging';
import { ApiError, invalidField } from '../../core/http/problem';
import { recordActivity } from '../activity/record';
import { handle } from '../handler';
import { mayAddDomains, withAccountLock } from '../users/model';
import { changesToDomain } from './changed-settings';
import { beginDomainDeletion, domainCleanupOf } from './deletion';
import { domainChanged, domainCreated } from './events';
import { bareHostname } from './hostname';
import { domains } from './model';
import { otherHostnamesAfter } from './other-hostnames';
import { presentDomain } from './present';
import { cleanProxies } from './proxies';
import { listDomainsOf, requireRole } from './roles';
import { renewServerKey } from './server-key';

/** The typed fields in the form in which they are stored. */
function cleaned<Typed extends RouteBody<'updateDomain'>>(typed: Typed): Typed {
  const hostname = typed.hostname && bareHostname(typed.hostname);
  if (hostname === null) throw invalidField('hostname', 'invalid_hostname');
  const timeZone = typed.timeZone && canonicalTimeZone(typed.timeZone);
  if (timeZone === null) throw invalidField('timeZone', 'invalid_time_zone');
  const displayName = typed.displayName?.replace(/\s+/g, ' ').trim();
  return {
    ...typed,
    ...(hostname && { hostname }),
    ...(timeZone && { timeZone }),
    ...(displayName && { displayName }),
    ...(typed.proxies && { proxies: cleanProxies(typed.proxies) }),
  };
}

function refuseDuplicate(error: unknown): never {
  throw error instanceof UniqueConstraintError ? new ApiError('duplicate_domain') : error;
}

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
      return presentDomain(settings, { ...domain.get(), role: 'owner', plan, ownerEmail });
    });
  }),

  handle('getDomain', ({ settings }, { domain }) => presentDomain(settings, domain)),

  handle('updateDomain', (deps, { actor, domain, body }) => {
    const { rules, previousCountries: previous, previousHostnames, ...changes } = cleaned(body);
    return deps.db.transaction(async (transaction) => {
      const thisDomain = { where: { id: domain.id }, transaction };
      const lock = Transaction.LOCK.NO_KEY_UPDATE;
      const saved = await domains(deps.db).findOne({ ...thisDomain, lock, raw: true, rejectOnEmpty: true });
      const moved = changes.hostname !== undefined && changes.hostname !== saved.hostname;
      changes.otherHostnames = otherHostnamesAfter(saved, { ...changes, previousHostnames });
      const newRules = { ...saved.rules, ...rules };
      newRules.countries = mergeChoice(saved.rules.countries, { wanted: newRules.countries, previous });
      await domains(deps.db)
        .update({ ...changes, rules: newRules, ...(moved && { verified: false, lastLogAt: null }) }, thisDomain)
        .catch(refuseDuplicate);
      await recordActivity(deps, actor, changesToDomain(saved, { ...changes, rules: newRules }), transaction);
      await domainChanged.publish(deps, { ...changes, id: domain.id }, transaction);
      const changed = await domains(deps.db).findOne({ ...thisDomain, raw: true, rejectOnEmpty: true });
      return presentDomain(deps.settings, { ...domain, ...changed });
    });
  }),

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
