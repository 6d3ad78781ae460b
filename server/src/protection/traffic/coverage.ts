/** SQL for the widest range that can cover an address or a range: its /24 or its /64. */
export const widestAround = (network: string): string =>
  `set_masklen(${network}, case when family(${network}) = 4 then 24 else 64 end)`;

export const lastAddressOf = (network: string): string => `host(broadcast(${network}))::inet`;

/** SQL for whether a row's `ip` lies in a network, in a form that a plain index can answer. */
export const liesIn = (network: string): string => `ip between host(${network})::inet and ${lastAddressOf(network)}`;

/**
 * The two ways in which a row of `blocks` or `allowlist_entries` covers a row of `visitors`, as SQL conditions that an
 * index can each answer.
 */
export const COVERS_VISITOR = [
  'value in (host(visitors.ip), visitors.device_fingerprint)',
  `kind = 'range' and network >>= visitors.ip and network <= visitors.ip
     and network >= network(${widestAround('visitors.ip')})`,
];

/** `COVERS_VISITOR` turned round, so that the visitors' indexes answer it for a given `block`. */
export const COVERED_BY_BLOCK = [
  ["kind = 'device'", 'device_fingerprint = block.value'],
  ["kind <> 'device'", liesIn('block.network')],
];

export const ACTIVE_BLOCKS = "from blocks where domain_id = $domainId and sync_state <> 'removing'";

/** SQL for whether any of `rows`, which is a `from … where …`, covers the visitor. */
export const coveredBy = (rows: string): string =>
  `(${COVERS_VISITOR.map((covers) => `exists (select ${rows} and ${covers})`).join(' or ')})`;

export const IS_BLOCKED = coveredBy(ACTIVE_BLOCKS);

/** SQL that pairs a domain's visitors, or its sessions under that name, with the blocks that cover them. */
export const coveringBlocks = (columns: string, condition: string, table = 'visitors'): string =>
  COVERS_VISITOR.map(
    (covers) => `select ${columns} from ${table} visitors join blocks using (domain_id)
                  where domain_id = $domainId and ${condition} and ${covers}`,
  ).join(' union all ');
