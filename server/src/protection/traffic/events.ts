import { defineEvent } from '../../core/events';

export interface UnwantedVisit {
  domainId: string;
  visitorId: string;
  sessionId: string;
  /** The pixel's cookies, when the hit carried them. */
  fbp?: string | null;
  fbc?: string | null;
}

/** These visits are fake, or came under a block. */
export const unwantedVisitsSeen = defineEvent<UnwantedVisit[]>();

/** Its sessions are still stored at this point. */
export const visitorErased = defineEvent<{
  domainId: string;
  id: string;
  /** All that other records may know it by: its id, address, network and device. */
  identifiers: string[];
}>();
