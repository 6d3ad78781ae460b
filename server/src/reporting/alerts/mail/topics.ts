import {
  MAIL_TOPICS,
  TROUBLES,
  URGENT_MAIL_TOPICS,
  type MailChoices,
  type MailTopic,
  type NotificationKind,
  type Trouble,
} from '@clickweir/contract';
import type { Sequelize } from 'sequelize';
import { mailChoices } from './model';

export const TOPIC_OF: Record<NotificationKind, MailTopic | null> = {
  connectionExpired: 'connections',
  connectionExpiring: 'connections',
  accountProblem: 'connections',
  trackerQuiet: 'tracking',
  logQuiet: 'tracking',
  proxyMisconfigured: 'tracking',
  listFull: 'exclusions',
  syncFailed: 'exclusions',
  googleFailing: 'exclusions',
  quotaSpent: 'exclusions',
  workerDown: 'exclusions',
  metaUnprotected: 'meta',
  leadsStopped: 'meta',
  webhookGone: 'webhooks',
  webhookFailing: 'webhooks',
  serverKeyExposed: 'serverKeys',
  fraudSpike: 'fraudSpikes',
  removalFailed: 'removals',
  stillExcluded: 'removals',
  disconnectHeld: 'removals',
  suspectPlacement: 'placements',
  placementSyncFailed: 'placements',
  placementStillExcluded: 'placements',
  lead: 'leads',
  blockAdded: 'blocks',
  blocksRotated: 'blocks',
  // It comes with a mail of its own, which holds the whole list.
  leftBehind: null,
};

/** Whether the domain's health shows it for as long as it lasts. */
export const isTrouble = (kind: NotificationKind): kind is NotificationKind & Trouble =>
  TROUBLES.some((trouble) => trouble === kind);

export const isMailedByDefault = (topic: MailTopic): boolean => URGENT_MAIL_TOPICS.some((urgent) => urgent === topic);

export async function readChoices(db: Sequelize, userId: string): Promise<MailChoices> {
  const chosen = await mailChoices(db).findAll({ where: { userId }, raw: true });
  const isOn = (topic: MailTopic): boolean =>
    chosen.find((choice) => choice.topic === topic)?.enabled ?? isMailedByDefault(topic);
  return Object.fromEntries(MAIL_TOPICS.map((topic) => [topic, isOn(topic)])) as MailChoices;
}

export async function saveChoices(db: Sequelize, userId: string, choices: Partial<MailChoices>): Promise<void> {
  const rows = MAIL_TOPICS.flatMap((topic) => {
    const enabled = choices[topic];
    return enabled === undefined ? [] : { userId, topic, enabled };
  });
  await mailChoices(db).bulkCreate(rows, { updateOnDuplicate: ['enabled'] });
}
