import { groupBy, map } from 'lodash-es';
import type { Link } from '../links';
import type { Claims, Want } from './allot';
import type { Demand, DemandingBlock } from './demand';
import type { ListedEntry } from './entries';

/** Of the blocks that ask for one entry, the most lasting decides. */
export function originOf(blocks: DemandingBlock[]): Want['origin'] {
  const permanent = blocks.filter(({ source }) => source === 'manual');
  if (permanent.length === 0) return 'auto';
  return permanent.every(({ imported }) => imported) ? 'imported' : 'manual';
}

type WantedEntry = DemandingBlock & { entry: string };

export function entriesOf(blocks: DemandingBlock[]): WantedEntry[] {
  return blocks.flatMap((block) => block.entries.map((entry) => ({ ...block, entry })));
}

export function wantsOf(entries: WantedEntry[], placed: Set<string>): Want[] {
  return Object.entries(groupBy(entries, 'entry')).map(([value, blocks]) => ({
    value,
    origin: originOf(blocks),
    isPlaced: placed.has(value),
    hasOffended: blocks.some(({ lastOffenceAt }) => lastOffenceAt),
    isConfirmed: blocks.some(({ confirmed }) => confirmed),
    isUsedOnce: blocks.every(({ usedOnce }) => usedOnce),
    at: Math.max(...blocks.map(({ lastOffenceAt, createdAt }) => (lastOffenceAt ?? createdAt).getTime())),
  }));
}

/** A value that someone else's entry covers needs no slot. Another domain's missing ones go out with its own token. */
export function claimsOn(link: Link, demand: Demand, ourValues: string[], foreign: ListedEntry[]): Claims {
  const [ours, covered] = [new Set(ourValues), new Set(map(foreign, 'value'))];
  const isOursToSend = ({ isDue, domainId, syncState }: DemandingBlock): boolean =>
    isDue || (syncState === 'synced' && domainId === link.connection.domainId);
  const inPlay = entriesOf(demand.wanted).filter(
    (block) => ours.has(block.entry) || (!covered.has(block.entry) && isOursToSend(block)),
  );
  const wants = wantsOf(inPlay, ours);
  return { wants, foreignEntries: foreign.length, capacity: demand.capacity, keptForAuto: demand.keptForAuto };
}

/** The claims on the list as it was last seen, which asks nothing of Google. */
export function storedClaims(link: Link, demand: Demand): Claims {
  const { foreignList, foreignEntries } = demand.lastSeen;
  const ours = demand.records.filter(({ listed }) => listed);
  return { ...claimsOn(link, demand, map(ours, 'value'), foreignList), foreignEntries };
}
