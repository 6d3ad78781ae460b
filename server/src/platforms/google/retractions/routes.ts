import type { RetractionSetting } from '@clickweir/contract';
import { sortBy } from 'lodash-es';
import { Type } from 'typebox';
import { changedSettings } from '../../../accounts/activity/changes';
import { recordActivity } from '../../../accounts/activity/record';
import { lockDomain } from '../../../accounts/domains/model';
import { handle } from '../../../accounts/handler';
import type { Dependencies } from '../../../core/dependencies';
import { ApiError, invalidField } from '../../../core/http/problem';
import { accessAccount } from '../access';
import { explained } from '../explained';
import { keyOf, type Link } from '../links';
import { adjustmentFileHandler } from './file';
import { requestRetractions } from './retract';
import { findRetractionSetting, retractionSettings, type RetractionSettingRow } from './setting';

type Action = Pick<RetractionSettingRow, 'actionId' | 'actionName' | 'ownerId'>;

const actionsQuery = {
  text: "SELECT conversion_action.id, conversion_action.name, conversion_action.owner_customer FROM conversion_action WHERE conversion_action.type = 'WEBPAGE' AND conversion_action.status = 'ENABLED'",
  row: Type.Object({
    conversionAction: Type.Object({
      id: Type.Union([Type.String({ pattern: '^\\d{1,18}$' }), Type.Integer({ minimum: 0 })]),
      name: Type.String(),
      ownerCustomer: Type.Optional(Type.String({ pattern: '^customers/\\d+$' })),
    }),
  }),
};

async function readActions(deps: Dependencies, link: Link): Promise<Action[]> {
  const account = accessAccount(deps, link.connection, link, 'imports');
  const rows = await explained(deps, link.connection, account.search(actionsQuery));
  const actions = rows.map(({ conversionAction: { id, name, ownerCustomer } }) => ({
    actionId: String(id),
    actionName: name,
    ownerId: ownerCustomer?.replace('customers/', '') ?? link.customerId,
  }));
  return sortBy(actions, 'actionName');
}

async function chooseAction(deps: Dependencies, link: Link, wanted?: string): Promise<Action> {
  const [action, ...others] = (await readActions(deps, link)).filter(
    ({ actionId }) => actionId === (wanted ?? actionId),
  );
  if (!action || others.length > 0) throw invalidField('actionId', wanted ? 'invalid' : 'required');
  return action;
}

async function readSetting({ db }: Dependencies, domainId: string): Promise<RetractionSetting> {
  const { link, setting } = await findRetractionSetting(db, domainId);
  const action = setting && { id: setting.actionId, name: setting.actionName };
  return { connected: link !== null, enabled: setting?.enabled ?? false, action };
}

export const retractionHandlers = [
  adjustmentFileHandler,

  handle('listConversionActions', async (deps, { domain }) => {
    const { link } = await findRetractionSetting(deps.db, domain.id);
    const actions = link ? await readActions(deps, link) : [];
    return { items: actions.map(({ actionId, actionName }) => ({ id: actionId, name: actionName })), nextCursor: null };
  }),

  handle('getRetractionSetting', (deps, { domain }) => readSetting(deps, domain.id)),

  handle('updateRetractionSetting', async (deps, { actor, body: { domainId, enabled, actionId } }) => {
    const { db } = deps;
    const { link, setting } = await findRetractionSetting(db, domainId);
    if (!setting && !enabled && !actionId) return readSetting(deps, domainId);
    if (!link) throw new ApiError('not_found', { detail: 'The domain has no Google Ads account.' });
    const action = setting && !actionId ? setting : await chooseAction(deps, link, actionId);
    await db.transaction(async (transaction) => {
      await lockDomain(db, domainId, transaction);
      const saved = await retractionSettings(db).findOne({ where: keyOf(link), transaction });
      const before = { retraction: saved?.enabled ?? false, conversionAction: saved?.actionName };
      const after = { retraction: enabled, conversionAction: action.actionName };
      await recordActivity(deps, actor, changedSettings(domainId, before, after), transaction);
      await retractionSettings(db).upsert({ ...action, ...keyOf(link), enabled }, { transaction });
      await requestRetractions(deps, { domainId }, transaction);
    });
    return readSetting(deps, domainId);
  }),
];
