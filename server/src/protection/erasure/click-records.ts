import { compact, remove } from 'lodash-es';
import type { Sequelize, Transaction } from 'sequelize';
import { clickTagOf, deviceTagOf } from '../scoring/history/domain-history';
import { keysWhen } from '../scoring/history/keys';
import { packHistory, unpackHistory } from '../scoring/history/packed-history';
import { clickHistories } from '../scoring/history/store';
import { isEngaged } from '../scoring/outcome';
import type { SessionRow } from '../traffic/model';

/** Takes these sessions out of every click history. Other people's records stay. */
export async function eraseClickRecords(
  db: Sequelize,
  domainId: string,
  erased: SessionRow[],
  transaction: Transaction,
): Promise<void> {
  const [keys, clicks, devices] = [new Set<number>(), new Set<number>(), new Set<number>()];
  for (const session of erased) {
    // The address data may have changed since, so look in each history that the click could have joined.
    const joined = keysWhen({ ...session, domain: { id: domainId } }, { foreignClock: true, hidden: true });
    for (const key of compact<number>(Object.values(joined))) keys.add(key);
    clicks.add(clickTagOf(session.id));
    devices.add(deviceTagOf(session.deviceFingerprint, joined));
  }
  for (const row of await clickHistories(db).findAll({ where: { domainId, key: [...keys] }, transaction })) {
    const history = unpackHistory(row);
    const removed = remove(history.records, ({ click }) => clicks.has(click));
    history.people &&= history.people.filter(({ device }) => !devices.has(device));
    history.readers &&= Math.max(0, history.readers - removed.filter(({ outcome }) => isEngaged(outcome)).length);
    if (history.purchase && clicks.has(history.purchase.click)) history.purchase = undefined;
    history.conversions &&= history.conversions.filter(({ click }) => !clicks.has(click));
    const { records, people, readers, purchase, conversions, forgivenAt } = history;
    const isInUse = records.length || people?.length || readers || purchase || conversions?.length || forgivenAt;
    await (isInUse ? row.update(packHistory(history), { transaction }) : row.destroy({ transaction }));
  }
}
