import { sortByName, type CampaignChoice } from '@clickweir/contract';
import type { Sequelize } from 'sequelize';
import { execute, select } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import { invalidField } from '../../core/http/problem';
import { figuresChanged } from './events';
import { connections, type ConnectionRow } from './model';

export async function findCampaignChoice(db: Sequelize, connection: ConnectionRow): Promise<CampaignChoice> {
  const { domainId, platform, allCampaigns } = connection;
  const campaigns = await select<CampaignChoice['campaigns'][number]>(
    db,
    `select external_id as "externalId", name, status, chosen from campaigns
      where domain_id = $domainId and platform = $platform order by external_id`,
    { domainId, platform },
  );
  return { allCampaigns, campaigns: sortByName(campaigns) };
}

/** Figures are kept for every campaign, so a new choice shows at once and asks nothing of the platform. */
export async function chooseCampaigns(
  deps: Dependencies,
  connection: ConnectionRow,
  ids: string[] | null,
): Promise<CampaignChoice> {
  const { db } = deps;
  const { id, domainId, platform } = connection;
  const known = new Set((await findCampaignChoice(db, connection)).campaigns.map(({ externalId }) => externalId));
  if (ids?.some((campaignId) => !known.has(campaignId))) throw invalidField('campaignIds');

  const allCampaigns = ids === null;
  await db.transaction(async (transaction) => {
    await connections(db).update({ allCampaigns }, { where: { id }, transaction });
    await execute(
      db,
      `update campaigns set chosen = ($allCampaigns or external_id = any($ids::text[]))
        where domain_id = $domainId and platform = $platform`,
      { domainId, platform, allCampaigns, ids: ids ?? [] },
      transaction,
    );
    await figuresChanged.publish(deps, connection, transaction);
  });
  return findCampaignChoice(db, { ...connection, allCampaigns });
}
