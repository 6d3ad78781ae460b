import type { AddressCheck, BlockValue, CoveringExclusion } from '@clickweir/contract';
import { pick } from 'lodash-es';
import { col, fn, Op, where } from 'sequelize';
import { handle } from '../../../accounts/handler';
import type { Dependencies } from '../../../core/dependencies';
import { ApiError } from '../../../core/http/problem';
import { exclusionPeriods } from '../../../protection/blocks/exclusion-periods';
import { allowlistEntries, blocks, presentAllowlistEntry, presentBlock } from '../../../protection/blocks/model';
import { readPastedValue } from '../../../protection/blocks/pasted-value';
import { overlapping } from '../../../protection/blocks/search';
import { entriesOverlapping, valuesHeldBy } from '../exclusions/notation';
import { findLinkOfDomain } from '../links';
import { lookAtList, type Entry } from './read';

/** More than a /24 has addresses. Only an IPv6 range can hold more blocks. */
const MOST_BLOCKS = 300;

type Reading = Pick<AddressCheck, 'checkedAt' | 'listProblem'> & { entries: Entry[] };

/** The domain's own blocks are worth telling even when the list is closed to it, so this never refuses. */
async function readList(deps: Dependencies, domainId: string, asksGoogle: boolean): Promise<Reading> {
  const link = await findLinkOfDomain(deps.db, domainId);
  if (!link) return { entries: [], checkedAt: null, listProblem: 'not_connected' };
  try {
    const { outdated, ...list } = await lookAtList(deps, link, { asksGoogle });
    return { ...list, listProblem: outdated || !list.checkedAt ? 'unreachable' : null };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { entries: [], checkedAt: null, listProblem: 'no_access' };
  }
}

async function explain({ db }: Dependencies, entry: Entry): Promise<CoveringExclusion> {
  const { oldestBlock: block, seenAt } = entry;
  const open = block && { domainId: block.domainId, network: block.value, endedAt: null };
  const period = open && (await exclusionPeriods(db).findOne({ where: open, raw: true }));
  return {
    ...pick(entry, 'id', 'value', 'ours', 'neededBy'),
    since: seenAt ?? period?.listedAt.toISOString() ?? null,
    cause: block
      ? await blocks(db).findOne({ attributes: ['source', 'reason'], where: pick(block, 'domainId', 'id'), raw: true })
      : null,
  };
}

function verdictOn(
  value: BlockValue,
  covering: Entry[],
  { listProblem, isBlocked }: Pick<Reading, 'listProblem'> & { isBlocked: boolean },
): AddressCheck['verdict'] {
  if (covering.length > 0) return valuesHeldBy(covering, [value]).length > 0 ? 'excluded' : 'partlyExcluded';
  if (listProblem) return 'unknown';
  return isBlocked ? 'waiting' : 'clear';
}

export const checkAddressHandler = handle('checkAddress', async (deps, { domain: { id: domainId }, query }) => {
  const { db } = deps;
  const checked = readPastedValue('address', query.address);
  const { value } = checked;
  const { entries, ...reading } = await readList(deps, domainId, !query.stored);
  const covering = entriesOverlapping(entries, [checked]);
  const own = await blocks(db).findAll({
    where: { [Op.and]: [{ domainId }, overlapping(value, value)] },
    order: ['createdAt', 'id'],
    limit: MOST_BLOCKS,
    raw: true,
  });
  const holdsIt = where(fn('network_supeq', col('network'), value), true);
  const allowed = await allowlistEntries(db).findOne({ where: { [Op.and]: [{ domainId }, holdsIt] }, raw: true });

  const exclusions: CoveringExclusion[] = [];
  for (const entry of covering) exclusions.push(await explain(deps, entry));
  const isBlocked = own.some(({ syncState }) => syncState !== 'removing');
  return {
    ...checked,
    ...reading,
    verdict: verdictOn(checked, covering, { ...reading, isBlocked }),
    exclusions,
    blocks: own.map(presentBlock),
    allowlistEntry: allowed && presentAllowlistEntry(allowed),
  };
});
