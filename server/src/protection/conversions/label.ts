import type { LeadLabel } from '@clickweir/contract';
import { compact, map } from 'lodash-es';
import type { Transaction } from 'sequelize';
import type { Change } from '../../accounts/activity/changes';
import { recordActivity } from '../../accounts/activity/record';
import type { Actor } from '../../accounts/users/actor';
import type { Dependencies } from '../../core/dependencies';
import { ApiError } from '../../core/http/problem';
import { noteConversion } from '../collect/conversions/note';
import { conversionLabelled, conversions, type ConversionRow } from '../traffic/conversions';
import { sessions } from '../traffic/model';
import { reviseVisit, withLockedDomain } from './revise-visit';

/** The visitor is a subject too, so that the entry shows on it and is erased with it. */
async function labelling(
  { db }: Dependencies,
  conversion: ConversionRow,
  after: LeadLabel,
  transaction: Transaction,
): Promise<Change> {
  const { domainId, id, sessionId, orderId, label } = conversion;
  const session = sessionId ? await sessions(db).findOne({ where: { domainId, id: sessionId }, transaction }) : null;
  const subjects = compact([id, session?.visitorId]).map((value) => ({ value }));
  return { domainId, action: 'conversion.labelled', target: orderId, subjects, before: label, after };
}

/** Labels a conversion, and judges its visit again. One Real in a visit outweighs any Fake: a customer was there. */
export function labelConversion(
  deps: Dependencies,
  actor: Actor,
  key: Pick<ConversionRow, 'domainId' | 'id'>,
  label: LeadLabel,
): Promise<ConversionRow> {
  const table = conversions(deps.db);
  return withLockedDomain(deps, key.domainId, async (locked) => {
    const { transaction } = locked.store;
    const conversion = await table.findOne({ where: key, transaction });
    if (!conversion) throw new ApiError('not_found');
    if (label !== conversion.label)
      await recordActivity(deps, actor, await labelling(deps, conversion, label, transaction), transaction);
    await conversion.update({ label }, { transaction });
    const { domainId, sessionId, createdAt } = conversion;

    const ofVisit = sessionId ? await table.findAll({ where: { domainId, sessionId }, raw: true, transaction }) : [];
    const verdict = (['real', 'fake'] as const).find((each) => map(ofVisit, 'label').includes(each));
    await reviseVisit(deps, locked, sessionId, (session) => {
      noteConversion(session, { at: createdAt, isNew: false, label: verdict });
      return true;
    });
    await conversionLabelled.publish(deps, conversion.get(), transaction);
    return (await conversion.reload({ transaction })).get();
  });
}
