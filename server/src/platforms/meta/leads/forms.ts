import { LIKELY_FAKE_LEAD, type LeadForm } from '@clickweir/contract';
import { uniqBy } from 'lodash-es';
import { col, fn } from 'sequelize';
import { handle } from '../../../accounts/handler';
import { column } from '../../../core/db/column';
import { defineModel, type RowOf } from '../../../core/db/model';
import { select } from '../../../core/db/sql';
import type { Dependencies } from '../../../core/dependencies';
import { listForms, type Question } from '../graph/lead-ads';
import type { PageLink } from './page-job';

export const forms = defineModel('lead_forms', {
  connectionId: column.uuid.key(),
  pageId: column.text.key(),
  id: column.text.key(),
  name: column.text,
  active: column.boolean,
  /** Such as `pt_BR`. */
  locale: column.text.nullable(),
  questions: column.jsonb.of<Question[]>(),
  /** Polling has seen its leads up to here. */
  readUntil: column.timer.nullable(),
  /** Its latest lead, or its first reading if it has had none. */
  quietSince: column.timer.nullable(),
});
export type FormRow = RowOf<typeof forms>;

/** The Page's forms as Meta lists them now. */
export async function refreshForms({ db }: Dependencies, { page, graph }: PageLink): Promise<FormRow[]> {
  const ofPage = { connectionId: page.connectionId, pageId: page.id };
  const listed = uniqBy(await listForms(graph, page.id), 'id');
  // A form that has just closed is marked unread, which gets it one last reading.
  const closed = listed.filter(({ status = 'ACTIVE' }) => status !== 'ACTIVE').map(({ id }) => id);
  await forms(db).update({ readUntil: null }, { where: { ...ofPage, id: closed, active: true } });
  await forms(db).bulkCreate(
    listed.map(({ id, name = '', status = 'ACTIVE', locale = null, questions = [] }) => ({
      ...ofPage,
      id,
      name,
      active: status === 'ACTIVE',
      locale,
      questions,
    })),
    { updateOnDuplicate: ['name', 'active', 'locale', 'questions'], returning: false },
  );
  return forms(db).findAll({ where: { ...ofPage, id: listed.map(({ id }) => id) }, raw: true });
}

/** Notes that someone sent the form, so that it is polled often again. */
export async function noteSubmission(
  { db }: Dependencies,
  form: Pick<FormRow, 'connectionId' | 'id'>,
  sentAt: Date,
): Promise<void> {
  const where = { connectionId: form.connectionId, id: form.id };
  await forms(db).update({ quietSince: fn('greatest', col('quiet_since'), sentAt) }, { where });
}

// Forms that are open but empty are listed too, and so are forms of a Page that was dropped, while their leads last.
const FORMS = `
  with counted as (
    select form_id as id, count(*) as leads, count(*) filter (where label = 'unreviewed') as unreviewed,
           count(*) filter (where label = 'fake' or (label = 'unreviewed' and fraud_score >= ${LIKELY_FAKE_LEAD})) as fake
      from leads where domain_id = $domainId and form_id is not null group by form_id
  ), open as (
    select distinct id, name from lead_forms join meta_setups using (connection_id) where domain_id = $domainId and active
  )
  select id, coalesce(leads, 0) as leads, coalesce(unreviewed, 0) as unreviewed, coalesce(fake, 0) as fake,
         coalesce(name, (select form_name from leads where domain_id = $domainId and form_id = counted.id
                          order by received_at desc limit 1)) as name
    from counted full join open using (id)
   order by leads desc, name`;

export const formsHandler = handle('listLeadForms', async ({ db }, { domain }) => ({
  items: await select<LeadForm>(db, FORMS, { domainId: domain.id }),
  nextCursor: null,
}));
