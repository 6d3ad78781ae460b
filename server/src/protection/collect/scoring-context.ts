import type { Store } from '../../core/db/store';
import { blockScopeOf } from '../blocks/auto/block-duration';
import { findBlockRows, type BlockKeys, type BlockRows } from '../blocks/auto/block-lookup';
import { keysOf, type Histories } from '../scoring/history/keys';
import { findHistoryRows, type ClickHistoryRow } from '../scoring/history/store';
import type { Caller } from '../scoring/visit';

/** The keys under which a visitor's earlier clicks, blocks and allowlist entries are stored. */
export interface ContextKeys extends BlockKeys {
  historyKeys: Histories<number>;
}

export interface ContextRows extends BlockRows {
  histories: ClickHistoryRow[];
}

export function contextKeysOf(caller: Caller, at: Date): ContextKeys {
  const { domain, ip, deviceFingerprint, network } = caller;
  const scope = blockScopeOf(ip, network);
  return { domainId: domain.id, ip, deviceFingerprint, scope, at, historyKeys: keysOf(caller) };
}

export async function findContext(store: Store, keys: ContextKeys[]): Promise<ContextRows> {
  const [histories, blockRows] = await Promise.all([findHistoryRows(store, keys), findBlockRows(store, keys)]);
  return { histories, ...blockRows };
}
