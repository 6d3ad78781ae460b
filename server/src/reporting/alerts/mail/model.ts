import type { MailTopic, NotificationKind } from '@clickweir/contract';
import { column } from '../../../core/db/column';
import { defineModel, type RowOf } from '../../../core/db/model';

/** Only what a user has chosen. A topic without a row has its default. */
export const mailChoices = defineModel('mail_choices', {
  userId: column.uuid.key(),
  topic: column.text.of<MailTopic>().key(),
  enabled: column.boolean,
});

/** One alert of one domain for one user. It stays after its mail, so that a repeat is known as one. */
export const mailedAlerts = defineModel('mailed_alerts', {
  userId: column.uuid.key(),
  domainId: column.uuid.key(),
  kind: column.text.of<NotificationKind>().key(),
  /** Tells apart the platforms or webhooks that one kind can be about. */
  subject: column.text.key(),
  /** The latest notification, from which the mail is worded. */
  notificationId: column.uuid,
  /** How often it was raised since its last mail. */
  waiting: column.integer,
  mailedAt: column.timer.nullable(),
});
export type MailedAlertRow = RowOf<typeof mailedAlerts>;

export const alertMails = defineModel('alert_mails', {
  id: column.randomId,
  userId: column.uuid,
  topics: column.texts.of<MailTopic[]>(),
  /** Of the token in its unsubscribe link. */
  tokenHash: column.text.nullable(),
  sent: column.boolean.default(false),
  createdAt: column.timer,
});
