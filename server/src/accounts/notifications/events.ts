import { defineEvent } from '../../core/events';
import type { NotificationFacts } from './model';

/** A domain's people have been told something. */
export const notified = defineEvent<{
  domainId: string;
  facts: NotificationFacts;
  /** One for each of them. */
  notificationIds: string[];
}>();

/** Something has joined the recent notifications of its kind, without a new push. */
export const notificationsJoined = defineEvent<{ kind: NotificationFacts['kind']; notificationIds: string[] }>();
