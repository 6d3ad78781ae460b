import { Op, type Sequelize } from 'sequelize';
import { shift } from '../../core/clock';
import { column } from '../../core/db/column';
import { defineModel } from '../../core/db/model';

/** The clicks that arrived in this time, at most a day, have been looked for in Google's click report. */
export const clickLookups = defineModel('click_lookups', {
  domainId: column.uuid.key(),
  since: column.timestamp.key(),
  through: column.timestamp,
});

/** SQL for whether the report lists the session `s` of `$domainId`. Null when it was never looked for. */
export const IN_CLICK_REPORT = `
  case when s.confirmed then true
       when s.gclid is not null
        and s.started_at <= (select through from click_lookups
                              where domain_id = $domainId and since <= s.started_at order by since desc limit 1)
       then false end`;

/** A log has added clicks to this time, and those were never looked for. */
export async function forgetLookups(db: Sequelize, domainId: string, first: Date, last: Date): Promise<void> {
  const where = { domainId, since: { [Op.lte]: last }, through: { [Op.gte]: first } };
  await clickLookups(db).update({ through: shift(first, -1) }, { where });
}
