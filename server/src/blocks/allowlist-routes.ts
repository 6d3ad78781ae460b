import { MAX_ALLOWLIST_ENTRIES, rangeAround, type BlockValue } from '@clickweir/contract';
import { col, fn, Op, where } from 'sequelize';
import { clientAddress } from '../http/client-address';
import { handle } from '../http/handler';
import { pageByCreation } from '../http/paging';
import { ApiError } from '../http/problem';
import type { Parts } from '../parts';
import { addManualBlocks } from './add-manual';
import { allowlistEntries, presentAllowlistEntry } from './allowlist-model';
import { changeBlocks, type LockedDomain } from './change-blocks';
import { blocks } from './model';
import { unblock } from './unblock';
import { holds, networkOf, rangeWithout, readValue } from './values';

/** Lifts every block that touches the allowed value. The rest of a wider manual range stays blocked. */
async function makeWayFor(parts: Parts, locked: LockedDomain, allowed: BlockValue): Promise<void> {
  const { value } = allowed;
  const touching = allowed.kind === 'device' ? { value } : where(fn('network_overlap', col('network'), value), true);
  const inTheWay = await blocks(parts.db).findAll({
    where: { domainId: locked.domain.id, syncState: { [Op.ne]: 'removing' }, [Op.and]: [touching] },
    raw: true,
    transaction: locked.transaction,
  });
  for (const block of inTheWay) await unblock(parts, locked, block);
  const rest = inTheWay
    .filter((block) => block.source === 'manual' && !holds(allowed, block))
    .flatMap((block) => rangeWithout(block.value, value));
  await addManualBlocks(parts, locked, rest, { adoptAuto: true });
}

export const allowlistHandlers = [
  handle('listAllowlist', async ({ db }, { domain, query }) => {
    const page = await pageByCreation(query, 'DESC', ({ after, ...slice }) =>
      allowlistEntries(db).findAll({ where: { ...after, domainId: domain.id }, ...slice, raw: true }),
    );
    return { ...page, items: page.items.map(presentAllowlistEntry) };
  }),

  handle('createAllowlistEntry', (parts, { domain: { id: domainId }, body }) => {
    const allowed = readValue(body);
    const entries = allowlistEntries(parts.db);
    return changeBlocks(parts, domainId, async (locked) => {
      const { transaction } = locked;
      const note = body.note?.trim() || null;
      const existing = await entries.findOne({ where: { domainId, value: allowed.value }, transaction });
      if (existing) return presentAllowlistEntry(note ? await existing.update({ note }, { transaction }) : existing);
      if ((await entries.count({ where: { domainId }, transaction })) >= MAX_ALLOWLIST_ENTRIES) {
        throw new ApiError('allowlist_full');
      }
      const row = { ...allowed, domainId, network: networkOf(allowed), note, createdAt: parts.clock.now() };
      const entry = await entries.create(row, { transaction });
      await makeWayFor(parts, locked, allowed);
      return presentAllowlistEntry(entry);
    });
  }),

  handle('deleteAllowlistEntry', async ({ db }, { domain, params }) => {
    await allowlistEntries(db).destroy({ where: { domainId: domain.id, id: params.id } });
  }),

  handle('getMyAddress', (parts, { request }) => {
    const { ip } = clientAddress(parts, request);
    // A device changes its IPv6 address daily, but stays inside its /64.
    const address: BlockValue = ip.includes(':')
      ? { kind: 'range', value: rangeAround(ip, 64) }
      : { kind: 'ip', value: ip };
    return address;
  }),
];
