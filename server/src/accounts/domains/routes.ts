import { canonicalTimeZone, MAX_DOMAINS, mergeChoice, type RouteBody } from '@clickweir/contract';
import { Transaction, UniqueConstraintError } from 'sequelize';
import { pageByCreation } from '../../core/http/paging';
import { ApiError, invalidField } from '../../core/http/problem';
import { handle } from '../handler';
import { users } from '../users/model';
import { beginDomainDeletion, domainCleanupOf } from './deletion';
import { domainChanged } from './events';
import { bareHostname } from './hostname';
import { domains } from './model';
import { presentDomain } from './present';
import { cleanProxies } from './proxies';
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
  handle('listDomains', async ({ db, settings }, { user, query }) => {
    const page = await pageByCreation({ limit: MAX_DOMAINS, ...query }, 'ASC', ({ after, ...slice }) =>
      domains(db).findAll({ where: { ...after, userId: user.id, deletingSince: null }, ...slice, raw: true }),
    );
    return { ...page, items: page.items.map((row) => presentDomain(settings, row)) };
  }),

  handle('createDomain', ({ db, clock, settings }, { user: { id: userId }, body }) => {
    const { timeZone = 'UTC', ...names } = cleaned(body);
    return db.transaction(async (transaction) => {
      // Without the lock, a domain added while the account closes would keep it from ever being removed.
      const lock = Transaction.LOCK.NO_KEY_UPDATE;
      const owner = await users(db).findOne({ where: { id: userId, deletingSince: null }, lock, transaction });
      if (!owner) throw new ApiError('unauthorized');
      if ((await domains(db).count({ where: { userId, deletingSince: null }, transaction })) >= MAX_DOMAINS) {
        throw new ApiError('too_many_domains', { detail: `An account holds at most ${MAX_DOMAINS} domains.` });
      }
      const domain = await domains(db)
        .create({ ...names, userId, timeZone, reportTimeZone: timeZone, createdAt: clock.now() }, { transaction })
        .catch(refuseDuplicate);
      return presentDomain(settings, domain.get());
    });
  }),

  handle('getDomain', ({ settings }, { domain }) => presentDomain(settings, domain)),

  handle('updateDomain', (deps, { domain, body }) => {
    const { rules, previousCountries: previous, ...changes } = cleaned(body);
    return deps.db.transaction(async (transaction) => {
      const thisDomain = { where: { id: domain.id }, transaction };
      const lock = Transaction.LOCK.NO_KEY_UPDATE;
      const saved = await domains(deps.db).findOne({ ...thisDomain, lock, raw: true, rejectOnEmpty: true });
      const moved = changes.hostname !== undefined && changes.hostname !== saved.hostname;
      const newRules = { ...saved.rules, ...rules };
      newRules.countries = mergeChoice(saved.rules.countries, { wanted: newRules.countries, previous });
      await domains(deps.db)
        .update({ ...changes, rules: newRules, ...(moved && { verified: false, lastLogAt: null }) }, thisDomain)
        .catch(refuseDuplicate);
      await domainChanged.publish(deps, { ...changes, id: domain.id }, transaction);
      const changed = await domains(deps.db).findOne({ ...thisDomain, raw: true, rejectOnEmpty: true });
      return presentDomain(deps.settings, changed);
    });
  }),

  handle('deleteDomain', async (deps, { domain, query }) => {
    const leftBehind = query.force ? [] : await domainCleanupOf(deps).findLeftBehind(deps, domain.id);
    if (leftBehind.length > 0) throw new ApiError('cleanup_needs_reconnect', { leftBehind });
    await deps.db.transaction((transaction) => beginDomainDeletion(deps, domain.id, transaction));
  }),

  handle('renewServerKey', async (deps, { domain }) => ({ serverKey: await renewServerKey(deps, domain) })),

  handle('verifyDomain', (_deps, { domain }) => ({ verified: domain.verified })),
];
