import type { NotificationKind } from '@clickweir/contract';
import { omit, pick } from 'lodash-es';
import { notified } from '../../accounts/notifications/events';
import { blockListChanged } from '../../protection/blocks/events';
import { presentConversion } from '../../protection/conversions/present';
import { leadAnnounced } from '../../protection/leads/events';
import { presentLead } from '../../protection/leads/present';
import { conversionsStored } from '../../protection/traffic/conversions';
import { queueMessages } from './queue';

/** These have events of their own, or tell of a webhook, which is not for another one's readers. */
const NO_ALERTS: NotificationKind[] = ['lead', 'blockAdded', 'webhookGone', 'webhookFailing'];

export const webhookSubscriptions = [
  blockListChanged.subscribe(async (deps, { domain, change, cause, blocks }, transaction) => {
    // A new domain gets its default blocks before `hasWebhooks` is set.
    const mayBeDefaults = cause === 'manual' || cause === 'split';
    if (domain.hasWebhooks === false && !mayBeDefaults) return;
    const items = blocks.map((block) => ({
      ...pick(block, 'kind', 'value', 'source', 'reason', 'visitorId'),
      cause,
      active: change === 'added',
      syncState: null,
    }));
    await queueMessages(deps, { domainId: domain.id, type: `block.${change}`, items }, transaction);
  }),

  conversionsStored.subscribe(async (deps, { domain, rows }, transaction) => {
    if (!domain.hasWebhooks) return;
    const items = rows.map((row) => omit(presentConversion(row), 'domainId', 'retraction'));
    await queueMessages(deps, { domainId: domain.id, type: 'conversion.received', items }, transaction);
  }),

  leadAnnounced.subscribe((deps, lead, transaction) => {
    const items = [omit(presentLead(lead, new Map()), 'domainId', 'connectionId', 'unreadNotificationId')];
    return queueMessages(deps, { domainId: lead.domainId, type: 'lead.received', items }, transaction);
  }),

  notified.subscribe(async (deps, { domainId, facts }, transaction) => {
    if (NO_ALERTS.includes(facts.kind)) return;
    await queueMessages(deps, { domainId, type: 'alert.raised', items: [facts] }, transaction);
  }),
];
