import { defineEvent } from '../../core/events';
import type { DomainRow } from './model';

/** The user has saved these of a domain's settings. */
export const domainChanged = defineEvent<Partial<DomainRow> & { id: string }>();
