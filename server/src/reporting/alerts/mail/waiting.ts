import type { MailTopic, Trouble } from '@clickweir/contract';
import { find, keyBy, map, pick, uniq } from 'lodash-es';
import { literal, Op, type Sequelize } from 'sequelize';
import { listDomainsOf } from '../../../accounts/domains/roles';
import { notifications, type NotificationRow } from '../../../accounts/notifications/model';
import { personActor } from '../../../accounts/users/actor';
import type { UserRow } from '../../../accounts/users/model';
import type { Dependencies } from '../../../core/dependencies';
import { blocks } from '../../../protection/blocks/model';
import { listAccounts, type AdAccount } from '../../../protection/connections/ad-accounts';
import { readHealth } from '../../health/read-health';
import { mailedAlerts, type MailedAlertRow } from './model';
import { isTrouble, readChoices, TOPIC_OF } from './topics';

export interface WaitingAlert extends MailedAlertRow {
  topic: MailTopic;
  notification: NotificationRow;
}

/** What was raised after `alerts` were read stays waiting. */
export async function settle(db: Sequelize, alerts: MailedAlertRow[], mailedAt?: Date): Promise<void> {
  for (const alert of alerts) {
    const where = pick(alert, 'userId', 'domainId', 'kind', 'subject');
    await mailedAlerts(db).update({ waiting: literal(`greatest(waiting - ${alert.waiting}, 0)`), mailedAt }, { where });
  }
}

/** False once the trouble is mended, or the user has disconnected the account that had it. */
function isStillTrue(
  { kind, domainId, details }: NotificationRow,
  troubles: Trouble[],
  accounts: AdAccount[],
): boolean {
  const account = details.platform && find(accounts, { domainId, platform: details.platform });
  if (details.platform && !account) return false;
  return !isTrouble(kind) || (troubles.includes(kind) && account?.status !== 'connected');
}

/** Each block that fails is announced, but while one that was mailed about still fails, the episode is the same. */
async function isToldOf(db: Sequelize, { kind, domainId, mailedAt }: MailedAlertRow): Promise<boolean> {
  if (kind !== 'syncFailed' || !mailedAt) return false;
  const where = { domainId, syncState: 'failed', nextAttemptAt: { [Op.ne]: null }, createdAt: { [Op.lt]: mailedAt } };
  return (await blocks(db).findOne({ attributes: ['id'], where })) !== null;
}

/** The alerts that the user is still to be mailed. Those that are no longer wanted, visible or true are dropped. */
export async function findWaiting(deps: Dependencies, user: UserRow): Promise<WaitingAlert[]> {
  const { db } = deps;
  const rows = await mailedAlerts(db).findAll({ where: { userId: user.id, waiting: { [Op.gt]: 0 } }, raw: true });
  if (rows.length === 0) return [];
  const domains = await listDomainsOf(db, personActor(user), uniq(map(rows, 'domainId')));
  const healthOf = await readHealth(deps, domains);
  const accounts = await listAccounts(deps, map(domains, 'id'));
  const choices = await readChoices(db, user.id);
  const latest = keyBy(
    await notifications(db).findAll({ where: { id: map(rows, 'notificationId') }, raw: true }),
    'id',
  );

  const waiting: WaitingAlert[] = [];
  for (const row of rows) {
    const [topic, notification] = [TOPIC_OF[row.kind], latest[row.notificationId]];
    const isWanted = topic && notification && choices[topic] && find(domains, { id: row.domainId });
    if (isWanted && isStillTrue(notification, healthOf(row.domainId).troubles, accounts) && !(await isToldOf(db, row)))
      waiting.push({ ...row, topic, notification });
    else await settle(db, [row]);
  }
  return waiting;
}
