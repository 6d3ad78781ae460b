import { EXCLUSION_SLOTS } from '@clickweir/contract';
import { difference, intersection, map } from 'lodash-es';
import { handle } from '../../../accounts/handler';
import { blocks } from '../../../protection/blocks/model';
import { connections, hasLostAccount } from '../../../protection/connections/model';
import type { PlatformAdapter } from '../../../protection/connections/platform';
import { findLinkOfDomain } from '../links';
import { allotSlots, type Want } from './allot';
import { storedClaims } from './claims';
import { loadDemand } from './demand';
import { capacityOf, findEntries, lists } from './entries';

/** How many of an import's addresses and ranges get no slot, whether they are saved yet or not. */
export const countWaiting: PlatformAdapter['countWaiting'] = async (deps, domainId, values, transaction) => {
  const link = await findLinkOfDomain(deps.db, domainId, transaction);
  if (!link) return 0;
  const demand = await loadDemand(deps, link, transaction);
  const claims = storedClaims(link, demand);
  const unsaved = difference(values, map(claims.wants, 'value'), map(demand.lastSeen.foreignList, 'value')).map(
    (value): Want => ({ value, origin: 'imported', isPlaced: false, isConfirmed: false, at: Infinity }),
  );
  const listed = new Set(values);
  // An import makes the auto blocks that it lists its own.
  const saved = claims.wants.map((want): Want =>
    want.origin === 'auto' && listed.has(want.value) ? { ...want, origin: 'imported' } : want,
  );
  const { withoutSlot } = allotSlots({ ...claims, wants: [...saved, ...unsaved] });
  return intersection(values, map(withoutSlot, 'value')).length;
};

const NO_SLOTS = {
  ...EXCLUSION_SLOTS,
  connected: false,
  used: 0,
  auto: 0,
  manual: 0,
  otherDomains: 0,
  foreign: 0,
  checkedAt: null,
};

export const slotsHandler = handle('getSlots', async (deps, { domain }) => {
  const { db } = deps;
  const connection = await connections(db).findOne({ where: { domainId: domain.id, platform: 'google' }, raw: true });
  const list = connection?.externalAccountId && (await lists(db).findByPk(connection.externalAccountId, { raw: true }));
  if (!list || hasLostAccount(connection)) return NO_SLOTS;

  const { customerId, foreignEntries, readAt } = list;
  const ours = (await findEntries(db, customerId)).filter(({ listed }) => listed);
  const own = await blocks(db).findAll({
    attributes: ['source'],
    where: { domainId: domain.id, value: ours.map(({ value }) => value) },
    raw: true,
  });
  const manual = own.filter(({ source }) => source === 'manual').length;
  const limit = capacityOf(deps, list);
  return {
    connected: true,
    limit,
    rotateFrom: Math.min(EXCLUSION_SLOTS.rotateFrom, limit),
    used: ours.length + foreignEntries,
    auto: own.length - manual,
    manual,
    otherDomains: ours.length - own.length,
    foreign: foreignEntries,
    checkedAt: readAt?.toISOString() ?? null,
  };
});
