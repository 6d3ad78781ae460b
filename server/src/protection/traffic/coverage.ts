/**
 * The two ways in which a row of `blocks` or `allowlist_entries` covers a row of `visitors`, as SQL conditions that an
 * index can each answer. No range is wider than a /24 or a /64.
 */
export const COVERS_VISITOR = [
  'value in (host(visitors.ip), visitors.device_fingerprint)',
  `kind = 'range' and network >>= visitors.ip and network <= visitors.ip
     and network >= network(set_masklen(visitors.ip, case family(visitors.ip) when 4 then 24 else 64 end))`,
];

export const STANDING_BLOCKS = "from blocks where domain_id = $domainId and sync_state <> 'removing'";

export const IS_BLOCKED = COVERS_VISITOR.map((covers) => `exists (select ${STANDING_BLOCKS} and ${covers})`).join(
  ' or ',
);
