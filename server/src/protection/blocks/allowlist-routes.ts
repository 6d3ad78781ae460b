import { rangeAround, type BlockValue } from '@clickweir/contract';
import { handle } from '../../accounts/handler';
import { clientAddress } from '../../core/http/client-address';
import { pageByCreation } from '../../core/http/paging';
import { allow } from './allow';
import { changeBlocks, recordDone } from './change-blocks';
import { allowlistEntries, presentAllowlistEntry } from './model';
import { readValue } from './values';

export const allowlistHandlers = [
  handle('listAllowlist', async ({ db }, { domain, query }) => {
    const page = await pageByCreation(query, 'DESC', ({ after, ...slice }) =>
      allowlistEntries(db).findAll({ where: { ...after, domainId: domain.id }, ...slice, raw: true }),
    );
    return { ...page, items: page.items.map(presentAllowlistEntry) };
  }),

  handle('createAllowlistEntry', async (deps, { body, ...changer }) =>
    presentAllowlistEntry((await allow(deps, changer, readValue(body), body)).entry),
  ),

  handle('deleteAllowlistEntry', async (deps, { actor, domain, params }) => {
    const where = { domainId: domain.id, id: params.id };
    await changeBlocks(deps, { actor, domain }, async (locked) => {
      const { transaction } = locked;
      await recordDone(
        deps,
        locked,
        'allowlist.removed',
        await allowlistEntries(deps.db).findAll({ where, transaction }),
      );
      await allowlistEntries(deps.db).destroy({ where, transaction });
    });
  }),

  handle('getMyAddress', (deps, { request }): BlockValue => {
    const { ip } = clientAddress(deps, request);
    // A device changes its IPv6 address daily, but stays inside its /64.
    return ip.includes(':') ? { kind: 'range', value: rangeAround(ip, 64) } : { kind: 'ip', value: ip };
  }),
];
