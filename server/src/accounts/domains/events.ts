import { defineEvent } from '../../core/events';
import type { DomainRow } from './model';

export const domainCreated = defineEvent<DomainRow>();

/** The user has saved these of a domain's settings. */
export const domainChanged = defineEvent<Partial<DomainRow> & { id: string }>();

/** This person can now open these domains. */
export const accessGained = defineEvent<{ userId: string; domainIds: string[] }>();

/** This person can no longer open these domains. It is not published for a domain that is being deleted. */
export const accessLost = defineEvent<{ userId: string; domainIds: string[] }>();

/** This person was a manager of these domains, and now only reads them. */
export const becameViewer = defineEvent<{ userId: string; domainIds: string[] }>();

/** The domain has a new owner. The one before stays on as a member. */
export const domainHandedOver = defineEvent<{ domainId: string; fromUserId: string; toUserId: string }>();
