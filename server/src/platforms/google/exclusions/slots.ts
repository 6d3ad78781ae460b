import { EXCLUSION_SLOTS } from '@clickweir/contract';
import { blocks } from '../../../blocks/model';
import { connections } from '../../../connections/model';
import { handle } from '../../../http/handler';
import { capacityOf, entries, lists } from './entries';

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

export const slotsHandler = handle('getSlots', async (parts, { domain }) => {
  const { db } = parts;
  const connection = await connections(db).findOne({ where: { domainId: domain.id, platform: 'google' }, raw: true });
  const list = connection?.externalAccountId && (await lists(db).findByPk(connection.externalAccountId, { raw: true }));
  if (!list || connection.fault === 'account_unreachable') return NO_SLOTS;

  const { customerId, foreignEntries, readAt } = list;
  const ours = await entries(db).findAll({ attributes: ['value'], where: { customerId, listed: true }, raw: true });
  const own = await blocks(db).findAll({
    attributes: ['source'],
    where: { domainId: domain.id, value: ours.map(({ value }) => value) },
    raw: true,
  });
  const manual = own.filter(({ source }) => source === 'manual').length;
  const limit = await capacityOf(parts, customerId);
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
