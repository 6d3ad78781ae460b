import { chunk, map, uniqBy } from 'lodash-es';
import { randomUUID } from 'node:crypto';
import { Op, type Transaction } from 'sequelize';
import { execute, select } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import { adaptersOf } from './adapters';
import { campaignsDiscovered, figuresChanged } from './events';
import { figuresSinceAfter } from './fetched-days';
import { campaignDays, keywordDays, placementDays, type Figures } from './figure-models';
import { archiveKeyOf, formerAccounts } from './former-accounts';
import { connections, lockConnection, type ConnectionRow } from './model';

const ROWS_PER_STATEMENT = 5000;

const NEW_CAMPAIGNS = `
  select unnest($ids::text[]) as id
  except select external_id from campaigns where domain_id = $domainId and platform = $platform`;

const SAVE_CAMPAIGNS = `
  insert into campaigns (domain_id, platform, external_id, id, connection_id, name, status, chosen)
  select $domainId, $platform, "externalId", id, $id, name, status, $allCampaigns
    from json_to_recordset($rows) as given ("externalId" text, id uuid, name text, status text)
      on conflict (domain_id, platform, external_id) do update set name = excluded.name, status = excluded.status`;

const ADD_CAMPAIGN_DAYS = `
  insert into metric_days
         (domain_id, platform, day, campaign_id, clicks, impressions, conversions, cost_micros, invalid_clicks)
  select $domainId, $platform, given.*
    from json_to_recordset($rows) as given (day date, "campaignId" text, clicks bigint, impressions bigint,
                                            conversions numeric, "costMicros" bigint, "invalidClicks" bigint)
      on conflict (domain_id, platform, day, campaign_id) do update
     set clicks = excluded.clicks, impressions = excluded.impressions, conversions = excluded.conversions,
         cost_micros = excluded.cost_micros, invalid_clicks = excluded.invalid_clicks`;

const addClickCosts = (table: string, ...texts: string[]): string => `
  insert into ${table} (domain_id, day, campaign_id, clicks, cost_micros, ${texts.join()})
  select $domainId, given.* from json_to_recordset($rows)
      as given (day date, "campaignId" text, clicks bigint, "costMicros" bigint, ${texts.map((name) => `${name} text`)})`;

/**
 * Puts the figures in place of those stored for their days, and notes which days have been fetched.
 * Gives false, and stores nothing, when the connection has left that account since they were asked for.
 */
export function storeFigures(deps: Dependencies, connection: ConnectionRow, figures: Figures): Promise<boolean> {
  const { db, clock } = deps;
  const { id, domainId, platform, externalAccountId } = connection;
  const { span } = figures;
  const inSpan = ({ day }: { day: string }): boolean => day >= span.from && day <= span.to;
  const listed = uniqBy(figures.campaigns, 'externalId').map((campaign) => ({ ...campaign, id: randomUUID() }));

  return db.transaction(async (transaction) => {
    const current = await lockConnection(db, id, transaction);
    if (current?.externalAccountId !== externalAccountId || current.disconnectingSince) return false;
    const bind = { id, domainId, platform, allCampaigns: current.allCampaigns, ...span };
    const write = async (sql: string, all: object[]): Promise<void> => {
      for (const rows of chunk(all, ROWS_PER_STATEMENT)) {
        await execute(db, sql, { ...bind, rows: JSON.stringify(rows) }, transaction);
      }
    };
    const theseDays = { domainId, day: { [Op.between]: [span.from, span.to] } };

    const ids = map(listed, 'externalId');
    const campaignIds = map(await select<{ id: string }>(db, NEW_CAMPAIGNS, { ...bind, ids }, transaction), 'id');
    await write(SAVE_CAMPAIGNS, listed);
    if (campaignIds.length > 0)
      await campaignsDiscovered.publish(deps, { domainId, platform, campaignIds }, transaction);
    if (adaptersOf(deps)[platform].omitsOnlyEmptyDays) {
      await campaignDays(db).destroy({ where: { ...theseDays, platform }, transaction });
    }
    await write(ADD_CAMPAIGN_DAYS, figures.campaignDays.filter(inSpan));
    if (figures.keywordDays) {
      await keywordDays(db).destroy({ where: theseDays, transaction });
      await write(addClickCosts('keyword_days', 'keyword'), figures.keywordDays.filter(inSpan));
    }
    if (figures.placementDays) {
      await placementDays(db).destroy({ where: theseDays, transaction });
      await write(addClickCosts('placement_days', 'value', 'name'), figures.placementDays.filter(inSpan));
    }
    const fetched = { lastSyncAt: clock.now(), figuresSince: figuresSinceAfter(current, span) };
    await connections(db).update(fetched, { where: { id }, transaction });
    await figuresChanged.publish(deps, { ...connection, span }, transaction);
    return true;
  });
}

/** The clicks so far stay with the account that is left, and so do Google's prices until it is disconnected. */
export async function deleteFigures(
  deps: Dependencies,
  connection: ConnectionRow,
  transaction: Transaction,
): Promise<void> {
  const { db, clock } = deps;
  const { domainId, platform, externalAccountId, accountName: name, currency } = connection;
  if (!externalAccountId) return;
  const former = await formerAccounts(db).create(
    { domainId, platform, externalAccountId, name, currency, leftAt: clock.now() },
    { transaction },
  );
  const keepsPrices = platform === 'google' && !connection.disconnectingSince;
  for (const table of ['campaigns', 'metric_days']) {
    const sql = keepsPrices
      ? `update ${table} set platform = $archiveKey where domain_id = $domainId and platform = $platform`
      : `delete from ${table} where domain_id = $domainId and starts_with(platform, $platform)`;
    await execute(db, sql, { domainId, platform, archiveKey: archiveKeyOf(former) }, transaction);
  }
  if (platform === 'google') {
    await keywordDays(db).destroy({ where: { domainId }, transaction });
    await placementDays(db).destroy({ where: { domainId }, transaction });
  }
  await figuresChanged.publish(deps, connection, transaction);
}
