import { defineEvent } from '../../core/events';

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
