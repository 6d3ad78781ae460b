import type { DaySpan } from '@clickweir/contract';
import { defineEvent } from '../../core/events';
import type { ConnectionRow } from './model';

type Account = Pick<ConnectionRow, 'domainId' | 'platform'>;

/** A domain has got another ad account on a platform, or has lost the one that it had. */
export const accountChanged = defineEvent<Account>();

export const campaignsDiscovered = defineEvent<Account & { campaignIds: string[] }>();

/** The account's figures or its chosen campaigns have changed, on these days or on all. */
export const figuresChanged = defineEvent<Account & { span?: DaySpan }>();
