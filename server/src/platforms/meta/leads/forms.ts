import { uniqBy } from 'lodash-es';
import { col, DataTypes, fn } from 'sequelize';
import { defineModel } from '../../../core/db/model';
import type { Dependencies } from '../../../core/dependencies';
import { listForms, type Question } from '../graph/lead-ads';
import type { PageKey, PageLink } from './page-job';

export interface FormRow extends PageKey {
  id: string;
  name: string;
  active: boolean;
  /** Such as `pt_BR`. */
  locale: string | null;
  questions: Question[];
  /** Polling has seen its leads up to here. */
  readUntil: Date | null;
  /** Its latest lead, or its first reading if it has had none. */
  quietSince: Date | null;
}

export const forms = defineModel<FormRow>('lead_forms', {
  connectionId: { type: DataTypes.UUID, primaryKey: true },
  pageId: { type: DataTypes.TEXT, primaryKey: true },
  id: { type: DataTypes.TEXT, primaryKey: true },
  name: DataTypes.TEXT,
  active: DataTypes.BOOLEAN,
  locale: DataTypes.TEXT,
  questions: DataTypes.JSONB,
  readUntil: DataTypes.DATE,
  quietSince: DataTypes.DATE,
});

/** The Page's forms as Meta lists them now. */
export async function refreshForms({ db }: Dependencies, { page, graph }: PageLink): Promise<FormRow[]> {
  const ofPage = { connectionId: page.connectionId, pageId: page.id };
  const listed = uniqBy(await listForms(graph, page.id), 'id');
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
