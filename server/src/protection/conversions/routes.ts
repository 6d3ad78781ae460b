import type { ConversionDetail } from '@clickweir/contract';
import { pick } from 'lodash-es';
import type { Sequelize } from 'sequelize';
import { eraseFromActivity } from '../../accounts/activity/forget';
import { recordActivity } from '../../accounts/activity/record';
import { forgetAnswersAbout } from '../../accounts/api/idempotency';
import { handle } from '../../accounts/handler';
import { optionalPeriodOf } from '../../core/http/period';
import { ApiError } from '../../core/http/problem';
import { withClicks } from '../traffic/clicks';
import { conversionErased, conversions, type ConversionRow } from '../traffic/conversions';
import { sessions } from '../traffic/model';
import { takeFromServer } from './from-server';
import { labelConversion } from './label';
import { presentConversion, verdictOf } from './present';
import { conversionsIn, pageOfConversions } from './read';
import { withLockedDomain } from './revise-visit';

async function findVisit(db: Sequelize, { domainId, sessionId }: ConversionRow): Promise<ConversionDetail['visit']> {
  const found = sessionId ? await sessions(db).findAll({ where: { domainId, id: sessionId }, raw: true }) : [];
  const [session] = await withClicks(db, found);
  if (!session) return null;
  const { visitorId, ip, click } = session;
  return { visitorId, ip, adClick: click !== null, keyword: click?.keyword ?? null };
}

export const conversionHandlers = [
  handle('listConversions', async (deps, { domain, query }) => {
    const wanted = conversionsIn(domain.id, optionalPeriodOf(deps, query, domain.reportTimeZone));
    const { items, nextCursor } = await pageOfConversions(deps.db, { ...wanted, ...pick(query, 'label') }, query);
    return { items: items.map(presentConversion), nextCursor };
  }),

  handle('reportConversion', async (deps, { domain, body }) => verdictOf(await takeFromServer(deps, domain, body))),

  handle('getConversion', async ({ db }, { domain, params: { id } }) => {
    const row = await conversions(db).findOne({ where: { domainId: domain.id, id }, raw: true });
    if (!row) throw new ApiError('not_found');
    return { ...presentConversion(row), visit: await findVisit(db, row) };
  }),

  handle('labelConversion', async (deps, { actor, domain, params: { id }, body }) =>
    verdictOf(await labelConversion(deps, actor, { domainId: domain.id, id }, body.label)),
  ),

  handle('eraseConversion', (deps, { actor, domain: { id: domainId }, params: { id } }) =>
    withLockedDomain(deps, domainId, async ({ store: { transaction } }) => {
      const erased = await conversions(deps.db).destroy({ where: { domainId, id }, transaction });
      if (erased === 0) throw new ApiError('not_found');
      await forgetAnswersAbout(deps, domainId, id, transaction);
      await eraseFromActivity(deps.db, { domainId, value: id.toLowerCase() }, transaction);
      await recordActivity(deps, actor, { domainId, action: 'conversion.erased' }, transaction);
      await conversionErased.publish(deps, { domainId, id }, transaction);
    }),
  ),
];
