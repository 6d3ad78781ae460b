import { rangeAround, type BlockValue } from '@clickweir/contract';
import { handle } from '../../accounts/handler';
import { clientAddress } from '../../core/http/client-address';
import { pageByCreation } from '../../core/http/paging';
import { allow, stopAllowing } from './allow';
import { changeBlocks } from './change-blocks';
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
    await changeBlocks(deps, { actor, domain }, (locked) => stopAllowing(deps, locked, { id: params.id }));
  }),

  handle('getMyAddress', (deps, { request }): BlockValue => {
    const { ip } = clientAddress(deps, request);
    // A device changes its IPv6 address daily, but stays inside its /64.
    return ip.includes(':') ? { kind: 'range', value: rangeAround(ip, 64) } : { kind: 'ip', value: ip };
  }),
];
