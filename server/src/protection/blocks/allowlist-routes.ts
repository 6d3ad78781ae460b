import { MAX_ALLOWLIST_ENTRIES, rangeAround, type BlockValue } from '@clickweir/contract';
import { handle } from '../../accounts/handler';
import { clientAddress } from '../../core/http/client-address';
import { pageByCreation } from '../../core/http/paging';
import { ApiError } from '../../core/http/problem';
import { makeWayForAddresses } from './allow-addresses';
import { liftBlocksCausedBy } from './allow-device';
import { allowlistEntries, presentAllowlistEntry } from './allowlist-model';
import { changeBlocks } from './change-blocks';
import { networkOf, readValue } from './values';

export const allowlistHandlers = [
  handle('listAllowlist', async ({ db }, { domain, query }) => {
    const page = await pageByCreation(query, 'DESC', ({ after, ...slice }) =>
      allowlistEntries(db).findAll({ where: { ...after, domainId: domain.id }, ...slice, raw: true }),
    );
    return { ...page, items: page.items.map(presentAllowlistEntry) };
  }),

  handle('createAllowlistEntry', (deps, { domain: { id: domainId }, body }) => {
    const allowed = readValue(body);
    const entries = allowlistEntries(deps.db);
    return changeBlocks(deps, domainId, async (locked) => {
      const { transaction } = locked;
      const note = body.note?.trim() || null;
      const existing = await entries.findOne({ where: { domainId, value: allowed.value }, transaction });
      if (existing) return presentAllowlistEntry(note ? await existing.update({ note }, { transaction }) : existing);
      if ((await entries.count({ where: { domainId }, transaction })) >= MAX_ALLOWLIST_ENTRIES) {
        throw new ApiError('allowlist_full');
      }
      const row = { ...allowed, domainId, network: networkOf(allowed), note, createdAt: deps.clock.now() };
      const entry = await entries.create(row, { transaction });
      if (allowed.kind === 'device') await liftBlocksCausedBy(deps, locked, allowed.value);
      else await makeWayForAddresses(deps, locked, allowed, { splitAtAnyCost: body.split ?? false });
      return presentAllowlistEntry(entry);
    });
  }),

  handle('deleteAllowlistEntry', async (deps, { domain, params }) => {
    const where = { domainId: domain.id, id: params.id };
    await changeBlocks(deps, domain.id, ({ transaction }) => allowlistEntries(deps.db).destroy({ where, transaction }));
  }),

  handle('getMyAddress', (deps, { request }): BlockValue => {
    const { ip } = clientAddress(deps, request);
    // A device changes its IPv6 address daily, but stays inside its /64.
    return ip.includes(':') ? { kind: 'range', value: rangeAround(ip, 64) } : { kind: 'ip', value: ip };
  }),
];
