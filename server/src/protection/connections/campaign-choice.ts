import {
  chosenCampaignIds,
  mergeChoice,
  sortByName,
  type CampaignChoice,
  type Platform,
  type RouteBody,
} from '@clickweir/contract';
import type { Sequelize, Transaction } from 'sequelize';
import { changedSettings } from '../../accounts/activity/changes';
import { recordActivity } from '../../accounts/activity/record';
import type { Actor } from '../../accounts/users/actor';
import type { Dependencies } from '../../core/dependencies';
import { ApiError, invalidField } from '../../core/http/problem';
import { figuresChanged } from './events';
import { campaigns } from './figure-models';
import { connections, lockConnection, type ConnectionRow } from './model';

export async function findCampaignChoice(
  db: Sequelize,
  connection: ConnectionRow,
  transaction?: Transaction,
): Promise<CampaignChoice> {
  const { domainId, platform, allCampaigns } = connection;
  const rows = await campaigns(db).findAll({
    attributes: ['externalId', 'name', 'status', 'chosen'],
    where: { domainId, platform },
    order: ['externalId'],
    raw: true,
    transaction,
  });
  return { allCampaigns, campaigns: sortByName(rows) };
}

function asSetting(platform: Platform, choice: CampaignChoice): object {
  return {
    [`${platform}Campaigns`]: choice.allCampaigns
      ? null
      : choice.campaigns.filter(({ chosen }) => chosen).map(({ name }) => name),
  };
}

/** Figures are kept for every campaign, so a new choice shows at once and asks nothing of the platform. */
export async function chooseCampaigns(
  deps: Dependencies,
  actor: Actor,
  connection: ConnectionRow,
  { campaignIds: wanted, previousCampaignIds: previous }: RouteBody<'chooseCampaigns'>,
): Promise<CampaignChoice> {
  const { db } = deps;
  const { id, domainId, platform } = connection;
  return db.transaction(async (transaction) => {
    const current = await lockConnection(db, id, transaction);
    if (!current) throw new ApiError('not_found');
    const saved = await findCampaignChoice(db, current, transaction);
    const known = new Set(saved.campaigns.map(({ externalId }) => externalId));
    if (wanted?.some((campaignId) => !known.has(campaignId))) throw invalidField('campaignIds');

    const ids = mergeChoice(chosenCampaignIds(saved), { wanted, previous });
    const allCampaigns = ids === null;
    await connections(db).update({ allCampaigns }, { where: { id }, transaction });
    await campaigns(db).update({ chosen: allCampaigns }, { where: { domainId, platform }, transaction });
    if (ids)
      await campaigns(db).update({ chosen: true }, { where: { domainId, platform, externalId: ids }, transaction });
    await figuresChanged.publish(deps, connection, transaction);
    const choice = await findCampaignChoice(db, { ...current, allCampaigns }, transaction);
    await recordActivity(
      deps,
      actor,
      changedSettings(domainId, asSetting(platform, saved), asSetting(platform, choice)),
      transaction,
    );
    return choice;
  });
}
