/**
 * The two ways in which a row of `blocks` or `allowlist_entries` covers a row of `visitors`, as SQL conditions that an
 * index can each answer. No range is wider than a /24 or a /64.
 */
export const COVERS_VISITOR = [
  'value in (host(visitors.ip), visitors.device_fingerprint)',
  `kind = 'range' and network >>= visitors.ip and network <= visitors.ip
     and network >= network(set_masklen(visitors.ip, case when family(visitors.ip) = 4 then 24 else 64 end))`,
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
