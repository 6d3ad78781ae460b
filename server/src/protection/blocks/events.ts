import type { WebhookItem } from '@clickweir/contract';
import { defineEvent } from '../../core/events';
import type { BlockRow } from './model';

export interface BlocksAdded {
  domainId: string;
  at: Date;
  /** One unless given. A withdrawn block is -1 at the time when it was made. */
  count?: number;
}

/** New IP and range blocks. */
export const blocksAdded = defineEvent<BlocksAdded[]>();

/** Some of a domain's blocks have come onto Google's list, or have left it. */
export const exclusionsChanged = defineEvent<{ domainId: string }>();

export type BlockFacts = Pick<BlockRow, 'kind' | 'value' | 'source' | 'reason' | 'visitorId'>;
export const BLOCK_FACTS_COLUMNS = 'kind, value, source, reason, visitor_id as "visitorId"';

/** Values have come onto a domain's own block list, or have left it. The platforms follow later. */
export const blockListChanged = defineEvent<{
  /** The whole row where the publisher has it, which can spare a subscriber a query. */
  domain: { id: string; hasWebhooks?: boolean };
  change: 'added' | 'removed';
  cause: WebhookItem<'block.added'>['cause'];
  blocks: BlockFacts[];
}>();
