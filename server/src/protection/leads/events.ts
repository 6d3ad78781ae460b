import { defineEvent } from '../../core/events';
import type { LeadRow } from './model';

/** Once for each new lead. Those of a Page's first import are no news. */
export const leadAnnounced = defineEvent<LeadRow>();

export const leadErased = defineEvent<{ domainId: string; id: string }>();
