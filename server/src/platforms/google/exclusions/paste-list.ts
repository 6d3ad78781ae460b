/** The lists as text, for someone who has no connection yet and pastes them into Google Ads by hand. */
import { EXCLUSION_SLOTS, type PasteList } from '@clickweir/contract';
import ipaddr from 'ipaddr.js';
import { map } from 'lodash-es';
import type { DomainRow } from '../../../accounts/domains/model';
import { handle } from '../../../accounts/handler';
import type { Dependencies } from '../../../core/dependencies';
import { IS_WANTED } from '../../../protection/placements/exclusions';
import { placementExclusions } from '../../../protection/placements/model';
import { allotSlots } from './allot';
import { entriesOf, wantsOf } from './claims';
import { loadOwnBlocks } from './demand';

/** Google's help asks for all eight groups of an IPv6 address, and writes a /24 with an asterisk. */
function inNotationOfBox(value: string): string {
  if (!value.includes(':')) return value.replace(/\.0\/24$/, '.*');
  return value.replace(/^[^/]+/, (address) => ipaddr.IPv6.parse(address).toNormalizedString());
}

/** What an empty list would be sent comes first. No sync needs the slots that it keeps free, so the next best fill them. */
async function listAddresses(deps: Dependencies, { id, autoBlock }: DomainRow): Promise<PasteList> {
  const { limit, keptForAuto } = EXCLUSION_SLOTS;
  const { blocks, notLoaded } = await loadOwnBlocks(deps, id);
  const { admitted, rotatedOut, withoutSlot } = allotSlots({
    wants: wantsOf(entriesOf(blocks), new Set()),
    foreignEntries: 0,
    capacity: limit,
    keptForAuto: autoBlock ? keptForAuto : 0,
  });
  const ranked = map([...admitted, ...rotatedOut.reverse(), ...withoutSlot], 'value');
  return { lines: ranked.slice(0, limit).map(inNotationOfBox), leftOut: ranked.slice(limit).length + notLoaded };
}

/** A domain holds fewer than the 20,000 that Google takes at once, and stores them as Google's reports write them. */
async function listPlacements({ db }: Dependencies, { id: domainId }: DomainRow): Promise<PasteList> {
  const where = { domainId, ...IS_WANTED };
  const rows = await placementExclusions(db).findAll({ attributes: ['value'], where, order: ['value'], raw: true });
  return { lines: map(rows, 'value'), leftOut: 0 };
}

export const pasteListHandler = handle('getPasteList', (deps, { domain, query }) =>
  query.list === 'placements' ? listPlacements(deps, domain) : listAddresses(deps, domain),
);
