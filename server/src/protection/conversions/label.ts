import type { LeadLabel } from '@clickweir/contract';
import { map } from 'lodash-es';
import type { Dependencies } from '../../core/dependencies';
import { ApiError } from '../../core/http/problem';
import { noteConversion } from '../collect/conversions/note';
import { conversionLabelled, conversions, type ConversionRow } from '../traffic/conversions';
import { reviseVisit, withLockedDomain } from './revise-visit';

/** Labels a conversion, and judges its visit again. One Real in a visit outweighs any Fake: a customer was there. */
export function labelConversion(
  deps: Dependencies,
  key: Pick<ConversionRow, 'domainId' | 'id'>,
  label: LeadLabel,
): Promise<ConversionRow> {
  const table = conversions(deps.db);
  return withLockedDomain(deps, key.domainId, async (locked) => {
    const { transaction } = locked.store;
    const [, [conversion]] = await table.update({ label }, { where: key, returning: true, transaction });
    if (!conversion) throw new ApiError('not_found');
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
